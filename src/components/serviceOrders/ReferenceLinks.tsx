import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { TileRow } from '@/components/ui/content/TileRow';

const LINKS = [
  { labelKey: 'contacts.title', icon: BookUser, path: '/contacts' },
  { labelKey: 'documents.listTitle', icon: FolderOpen, path: '/documents' },
] as const;

export function ReferenceLinks() {
  const { t } = useTranslation();
  return (
    <View className="-mt-1">
      <TileRow>
        {LINKS.map(({ labelKey, icon, path }) => (
          <Card
            key={path}
            onPress={() => router.push(path)}
            className="min-h-12 flex-1 flex-row items-center gap-2.5 px-3.5 py-2"
          >
            <Icon icon={icon} />
            <Text variant="label" className="shrink">
              {t(labelKey)}
            </Text>
          </Card>
        ))}
      </TileRow>
    </View>
  );
}
