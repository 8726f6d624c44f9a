import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { useDecideEntryRequest } from '@/hooks/entryRequests/useEntryRequests';

interface DecisionButtonsProps {
  requestId: string;
  isDisabled?: boolean;
}

export function DecisionButtons({ requestId, isDisabled }: DecisionButtonsProps) {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useDecideEntryRequest(requestId);
  const pendingDecision = isPending ? variables : undefined;
  return (
    <View className="flex-row flex-wrap-reverse gap-2">
      <Button
        label={t('entryRequests.decline')}
        variant="secondary"
        isLoading={pendingDecision === 'declined'}
        isDisabled={isDisabled || pendingDecision === 'approved'}
        requiresNetwork
        onPress={() => mutate('declined')}
        className="grow"
      />
      <Button
        label={t('entryRequests.approve')}
        icon={Check}
        isLoading={pendingDecision === 'approved'}
        isDisabled={isDisabled || pendingDecision === 'declined'}
        requiresNetwork
        onPress={() => mutate('approved')}
        className="grow-[2]"
      />
    </View>
  );
}
