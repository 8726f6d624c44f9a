import { EventCard } from '@/components/events/EventCard';
import { PushNotice } from '@/components/notifications/PushNotice';
import { UnreachableGuardsNotice } from '@/components/notifications/UnreachableGuardsNotice';
import { OutageNotices } from '@/components/outages/OutageNotices';
import { RefusedMessagesNotice } from '@/components/serviceRequests/RefusedMessagesNotice';
import { TileRow } from '@/components/ui/content/TileRow';
import type { HomeResponse } from '@/http/generated/api.schemas';

import { BillsCard } from './BillsCard';
import { ManagerDashboard } from './ManagerDashboard';
import { RequestsCard } from './RequestsCard';
import { isTownSetUp, SetupChecklist } from './SetupChecklist';

export function HomeSummary({ home }: { home: HomeResponse }) {
  const { bills, requests, setup, nextEvent, outages } = home;
  const isSettingUp = !!setup && !isTownSetUp(setup);
  return (
    <>
      <RefusedMessagesNotice />
      {/* Part of a manager's checklist, but shown after the town is set up too. */}
      {setup && <PushNotice />}
      {setup && <UnreachableGuardsNotice />}
      {home.queues && <ManagerDashboard home={home} isSettingUp={isSettingUp} />}
      <OutageNotices outages={outages} />
      {isSettingUp && <SetupChecklist setup={setup} />}
      {bills && requests && (
        <TileRow>
          <BillsCard bills={bills} />
          <RequestsCard requests={requests} />
        </TileRow>
      )}
      {nextEvent && <EventCard event={nextEvent} />}
    </>
  );
}
