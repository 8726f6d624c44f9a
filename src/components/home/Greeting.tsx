import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/Text';
import { useHasSeveralMemberships } from '@/hooks/accounts/useMemberships';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useSession';
import { joinMeta } from '@/utils/text';

function getPartOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting() {
  const { t } = useTranslation();
  const { displayName, townName, houseNumber } = useUser();
  const hasSwitcher = useHasSeveralMemberships();
  const hour = useCalendar().getMoment(useNow()).hour();
  const [firstName] = displayName.split(' ');
  const isNarrow = useIsNarrow();
  const sizeClassName = isNarrow ? 'text-[21px] leading-[28px]' : 'text-[28px] leading-[36px]';

  return (
    <>
      {!hasSwitcher && (
        <Text variant="meta" color="muted" numberOfLines={1}>
          {joinMeta(
            townName,
            houseNumber ? t('common.house', { number: houseNumber }) : t('common.management'),
          )}
        </Text>
      )}
      <Text role="heading" variant="title" numberOfLines={2} className={sizeClassName}>
        {t(`home.greetings.${getPartOfDay(hour)}`)}{' '}
        <Text variant="title" className={`${sizeClassName} font-serif`}>
          {firstName}
        </Text>
      </Text>
    </>
  );
}
