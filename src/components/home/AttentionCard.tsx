import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import type { DispatchSummary } from '@/http/generated/api.schemas';
import { mergeClasses } from '@/utils/classNames';
import { joinMeta } from '@/utils/text';

import { WorkItemRow } from './WorkItemRow';

/** The late and the urgent work. It renders nothing if there is none. */
export function AttentionCard({ dispatch }: { dispatch: DispatchSummary }) {
  const { t } = useTranslation();
  const { lateCount, urgentCount, priorityItems } = dispatch;
  if (priorityItems.length === 0) {
    return null;
  }
  const color = lateCount > 0 ? 'danger' : 'warning';
  const hasOnlyOrders = priorityItems.every((item) => item.isOrder);

  return (
    <RowGroup>
      <Touchable
        onPress={() => router.push(hasOnlyOrders ? '/orders' : '/requests')}
        className={mergeClasses(
          'min-h-12 flex-row items-center gap-2.5 px-4 py-2.5',
          lateCount > 0 ? 'bg-danger-tint' : 'bg-warning-tint',
        )}
      >
        <Icon icon={ClockAlert} color={color} strokeWidth={2.2} />
        <Text variant="header" color={color} className="flex-1">
          {joinMeta(
            lateCount > 0 && t('home.work.late', { count: lateCount }),
            urgentCount > 0 && t('home.work.urgent', { count: urgentCount }),
          )}
        </Text>
        <Icon icon={ChevronRight} size={18} color={color} />
      </Touchable>
      {priorityItems.map((item) => (
        <WorkItemRow key={item.id} item={item} />
      ))}
    </RowGroup>
  );
}
