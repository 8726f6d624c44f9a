import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Icon } from '@/components/ui/content/Icon';
import { ProgressBar } from '@/components/ui/content/ProgressBar';
import { Text } from '@/components/ui/content/Text';
import { getFraction } from '@/domain/polls/pollResults';
import type { PollOptionResponse } from '@/http/generated/api.schemas';
import { mergeClasses } from '@/utils/classNames';

interface PollOptionProps {
  option: PollOptionResponse;
  totalVoteCount: number;
  isSelected: boolean;
  isLeading: boolean;
  /** Without it, the option is read-only. */
  onSelect?: (optionId: string) => void;
}

export function PollOption({
  option,
  totalVoteCount,
  isSelected,
  isLeading,
  onSelect,
}: PollOptionProps) {
  const { t } = useTranslation();
  const fraction = getFraction(option.voteCount ?? 0, totalVoteCount);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={!onSelect}
      onPress={() => onSelect?.(option.id)}
      className={mergeClasses(
        'gap-3 rounded-2xl bg-surface',
        isSelected ? 'border-2 border-foreground p-[15px]' : 'border border-border p-4',
      )}
    >
      <View className="flex-row items-center gap-3">
        {(isSelected || !!onSelect) && <Icon icon={isSelected ? CircleCheck : Circle} size={22} />}
        <Text variant="label" className="min-w-0 flex-1 text-[16px] leading-[22px]">
          {option.label}
        </Text>
        {option.voteCount !== null && <Text variant="label">{Math.round(fraction * 100)}%</Text>}
      </View>
      {option.voteCount !== null && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <ProgressBar fraction={fraction} color={isLeading ? 'accent' : 'muted'} />
          </View>
          <Text variant="meta" color="muted" className="min-w-[76px] text-right">
            {t('polls.voteCount', { count: option.voteCount })}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
