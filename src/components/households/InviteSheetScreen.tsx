import House from 'lucide-react-native/icons/house';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { Row } from '@/components/ui/lists/Row';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryView } from '@/components/ui/states/QueryView';
import { useHouses } from '@/hooks/households/useHouses';
import { useShareInviteSheet } from '@/hooks/households/useInvites';

import { ScreenIntro } from './ScreenIntro';

const STEPS = [
  { name: 'print', icon: Scissors },
  { name: 'scan', icon: QrCode },
  { name: 'reprint', icon: RefreshCw },
] as const;

export function InviteSheetScreen() {
  const { t } = useTranslation();
  const query = useHouses('', { hasOwner: false });
  const sharing = useShareInviteSheet();
  const hasHouses = !!query.data?.length;

  return (
    <StackScreen
      title={t('households.inviteSheet.title')}
      footer={
        hasHouses && (
          <Button
            icon={Share}
            label={t('households.inviteSheet.share')}
            isLoading={sharing.isPending}
            requiresNetwork
            onPress={sharing.mutate}
          />
        )
      }
    >
      <ScrollContent>
        <QueryView query={query}>
          {() =>
            hasHouses ? (
              <>
                <ScreenIntro
                  icon={Printer}
                  tone="info"
                  title={t('households.inviteSheet.heading')}
                  message={t('households.inviteSheet.message')}
                />
                <RowGroup>
                  {STEPS.map(({ name, icon }) => (
                    <Row
                      key={name}
                      icon={icon}
                      title={t(`households.inviteSheet.${name}.title`)}
                      meta={t(`households.inviteSheet.${name}.hint`)}
                    />
                  ))}
                </RowGroup>
              </>
            ) : (
              <EmptyState
                icon={House}
                title={t('households.inviteSheet.emptyTitle')}
                message={t('households.inviteSheet.emptyMessage')}
              />
            )
          }
        </QueryView>
      </ScrollContent>
    </StackScreen>
  );
}
