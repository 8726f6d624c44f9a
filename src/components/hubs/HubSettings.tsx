import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/ui/content/DetailRow';
import { CopyRow } from '@/components/ui/lists/CopyRow';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import type { SiaAccountResponse } from '@/http/generated/api.schemas';

interface HubSettingsProps {
  link: SiaAccountResponse;
  /** Known only on the screen that issued it. */
  encryptionKey?: string;
}

/** What the installer enters in the hub's monitoring station settings. */
export function HubSettings({ link, encryptionKey }: HubSettingsProps) {
  const { t } = useTranslation();
  return (
    <RowGroup label={t('alarms.link.settings')}>
      {encryptionKey ? (
        <CopyRow
          label={t('alarms.link.key')}
          value={encryptionKey}
          warning={t('alarms.link.keyShownOnce')}
        />
      ) : (
        <DetailRow label={t('alarms.link.key')} value={t('alarms.link.keyHidden')} />
      )}
      {!!link.account && <CopyRow label={t('alarms.link.account')} value={link.account} />}
      <CopyRow label={t('alarms.link.host')} value={link.receiverHost} />
      <DetailRow label={t('alarms.link.port')} value={String(link.receiverPort)} />
      <DetailRow label={t('alarms.link.protocol')} value="SIA DC-09, TCP" />
      <DetailRow
        label={t('alarms.link.testInterval')}
        value={t('alarms.link.minutes', { minutes: link.testIntervalMinutes })}
      />
    </RowGroup>
  );
}
