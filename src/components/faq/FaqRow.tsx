import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Row } from '@/components/ui/lists/Row';
import type { FaqEntry } from '@/domain/faq/faqEntries';
import { useIsManager } from '@/hooks/useSession';

import { FaqItemActions } from './FaqItemActions';

interface FaqRowProps {
  entry: FaqEntry;
  /** Shows the first two lines of the answer while the row is collapsed. */
  hasPreview: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

export function FaqRow({ entry, hasPreview, isExpanded, onToggle }: FaqRowProps) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const translationNote =
    isManager && !entry.hasAllTranslations ? t('faq.missingTranslation') : null;
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={onToggle}>
        <Row
          title={entry.question}
          meta={hasPreview && !isExpanded ? entry.answer : translationNote}
          metaLines={2}
          trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="muted" />}
        />
      </Touchable>
      {isExpanded && (
        <View className="-mt-1 gap-3 px-4 pb-4">
          <Text selectable className="leading-[23px]">
            {entry.answer}
          </Text>
          {isManager && <FaqItemActions itemId={entry.id} />}
        </View>
      )}
    </>
  );
}
