import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '@/components/ui/actions/Button';
import { Badge } from '@/components/ui/content/Badge';
import { Card } from '@/components/ui/content/Card';
import { Text } from '@/components/ui/content/Text';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { ThemeScope } from '@/components/ui/screens/ThemeScope';
import { PALETTES } from '@/constants/theme';
import { buildInviteLink } from '@/domain/households/inviteLinks';
import { useRevokeInvite, useShareInvite } from '@/hooks/households/useInvites';
import { useCalendar } from '@/hooks/useCalendar';
import type { InviteResponse } from '@/http/generated/api.schemas';
import { copyText } from '@/services/clipboard';
import { showConfirmation } from '@/stores/useDialogStore';
import { formatInviteCode } from '@/utils/inviteCodes';
import { joinMeta } from '@/utils/text';

const QR_SIZE = 168;

interface InviteCodeSheetProps {
  invite: InviteResponse;
  onClose: () => void;
}

export function InviteCodeSheet({ invite, onClose }: InviteCodeSheetProps) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const shareInvite = useShareInvite(invite);
  const revocation = useRevokeInvite(invite.id);

  function confirmRevocation(): void {
    onClose();
    showConfirmation({
      title: t('households.invites.revokeTitle'),
      message: t('households.invites.revokeMessage'),
      confirmLabel: t('households.invites.revokeConfirm'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => revocation.mutate(),
    });
  }

  return (
    <Sheet title={t(`households.invites.titles.${invite.role}`)} onClose={onClose}>
      <ThemeScope scheme="light">
        <Card className="items-center gap-1 py-6">
          <View aria-hidden className="pb-4">
            <QRCode
              value={buildInviteLink(invite.code)}
              size={QR_SIZE}
              color={PALETTES.light.foreground}
              backgroundColor={PALETTES.light.surface}
            />
          </View>
          <Text selectable variant="title" className="text-center tracking-[2px]">
            {formatInviteCode(invite.code)}
          </Text>
          <Text variant="meta" color="muted" className="text-center">
            {joinMeta(
              invite.houseNumber && t('common.house', { number: invite.houseNumber }),
              t('households.invites.validUntil', { date: calendar.formatDate(invite.expiresAt) }),
              t('households.invites.singleUse'),
            )}
          </Text>
          {!!invite.endDate && (
            <View className="pt-2">
              <Badge
                tone="info"
                label={t('accounts.tenant.accessUntil', {
                  date: calendar.formatDate(invite.endDate),
                })}
              />
            </View>
          )}
        </Card>
      </ThemeScope>
      <Button icon={Share} label={t('common.share')} onPress={shareInvite} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          variant="secondary"
          icon={Copy}
          label={t('common.copy')}
          onPress={() => copyText(invite.code)}
          className="grow"
        />
        <Button
          isCompact
          variant="secondary"
          icon={Ban}
          label={t('households.invites.revoke')}
          requiresNetwork
          onPress={confirmRevocation}
          className="grow"
        />
      </View>
    </Sheet>
  );
}
