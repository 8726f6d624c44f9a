import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { useShareExport } from '@/hooks/files/useShareExport';

export function ShareResultButton({ pollId }: { pollId: string }) {
  const { t } = useTranslation();
  const shareExport = useShareExport();
  return (
    <Button
      label={t('polls.shareResult')}
      icon={Share}
      variant="outline"
      requiresNetwork
      isLoading={shareExport.isPending}
      onPress={() =>
        shareExport.mutate({
          path: `/polls/${pollId}/result`,
          name: t('polls.resultFileName'),
          format: 'pdf',
        })
      }
    />
  );
}
