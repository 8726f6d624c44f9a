import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { canOpenScreen } from '@/domain/accounts/screenAccess';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useUser } from '@/hooks/useSession';

const TILES = [
  { route: 'contacts', labelKey: 'contacts.title', icon: BookUser, tone: 'success' },
  { route: 'documents', labelKey: 'documents.listTitle', icon: FolderOpen, tone: 'info' },
  { route: 'outages', labelKey: 'more.outages', icon: ZapOff, tone: 'warning' },
  { route: 'faq', labelKey: 'more.faq', icon: CircleHelp, tone: 'neutral' },
] as const;

/** The town's reference screens that the user's role may open. */
export function TownTiles() {
  const { t } = useTranslation();
  const { role } = useUser();
  const widthClass = useHasLargeText() ? 'basis-full' : 'basis-2/5';
  const tiles = TILES.filter(({ route }) => canOpenScreen(role, `(stack)/${route}/index`));
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ route, labelKey, icon, tone }) => (
        <Card
          key={route}
          onPress={() => router.push(`/${route}`)}
          className={`grow gap-2 p-3.5 ${widthClass}`}
        >
          <IconTile icon={icon} tone={tone} />
          <Text variant="label">{t(labelKey)}</Text>
        </Card>
      ))}
    </View>
  );
}
