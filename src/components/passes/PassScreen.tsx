import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/content/Card';
import { QueryScreen } from '@/components/ui/screens/QueryScreen';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { SkeletonBlock } from '@/components/ui/states/SkeletonBlock';
import { usePass } from '@/hooks/passes/usePasses';
import { useRouteId } from '@/hooks/useRouteId';
import { useUser } from '@/hooks/useSession';
import { goBack } from '@/services/navigation';

import { AdmissionCard } from './AdmissionCard';
import { HouseholdPass } from './HouseholdPass';
import { PassEntries } from './PassEntries';

export function PassScreen() {
  const { t } = useTranslation();
  const isGuard = useUser().role === 'guard';
  const query = usePass(useRouteId());
  const skeleton = (
    <Card className="items-center gap-4 py-6">
      <SkeletonBlock className="h-6 w-32 rounded-full" />
      <SkeletonBlock className="h-7 w-1/2" />
      <SkeletonBlock className="size-52 rounded-xl" />
      <SkeletonBlock className="h-9 w-44" />
    </Card>
  );

  return (
    <QueryScreen title={t('passes.passTitle')} query={query} skeleton={skeleton}>
      {(pass) =>
        isGuard ? (
          <StackScreen title={t('passes.passTitle')} offlineMessage={t('passes.offline.gate')}>
            <ScrollContent onRefresh={query.refetch}>
              <AdmissionCard pass={pass} onAdmitted={goBack} />
              <PassEntries passId={pass.id} />
            </ScrollContent>
          </StackScreen>
        ) : (
          <HouseholdPass pass={pass} onRefresh={query.refetch} />
        )
      }
    </QueryScreen>
  );
}
