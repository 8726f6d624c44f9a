import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { useResolveReport } from '@/hooks/moderation/useReports';
import type { ReportResponse } from '@/http/generated/api.schemas';
import { showConfirmation } from '@/stores/useDialogStore';

export function ReportActions({ report }: { report: ReportResponse }) {
  const { t } = useTranslation();
  const { mutate: resolveReport, isPending, variables } = useResolveReport(report.id);

  function confirmHiding(): void {
    showConfirmation({
      title: t(`moderation.queue.confirmHide.${report.commentId ? 'comment' : 'post'}`),
      message: t('moderation.queue.confirmHide.message'),
      confirmLabel: t('posts.hide'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => resolveReport('hidden'),
    });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('moderation.queue.dismiss')}
        variant="outline"
        isCompact
        requiresNetwork
        isLoading={isPending && variables === 'dismissed'}
        onPress={() => resolveReport('dismissed')}
        className="grow"
      />
      <Button
        label={t('moderation.queue.hide')}
        icon={EyeOff}
        isCompact
        requiresNetwork
        isLoading={isPending && variables === 'hidden'}
        onPress={confirmHiding}
        className="grow"
      />
    </View>
  );
}
