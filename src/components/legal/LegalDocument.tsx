import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { IconTile } from '@/components/ui/content/IconTile';
import { Text } from '@/components/ui/content/Text';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';

interface LegalDocumentProps {
  title: string;
  introduction: string;
  sections: { icon: LucideIcon; title: string; body: string }[];
}

/** Also rendered without a session, so it must not call useUser. */
export function LegalDocument({ title, introduction, sections }: LegalDocumentProps) {
  return (
    <StackScreen title={title}>
      <ScrollContent>
        <Text variant="heading" className="px-1 py-2">
          {introduction}
        </Text>
        {sections.map((section) => (
          <Card key={section.title} className="gap-2.5">
            <View className="flex-row items-center gap-3">
              <IconTile icon={section.icon} />
              <Text role="heading" variant="header" className="flex-1">
                {section.title}
              </Text>
            </View>
            <Text color="muted">{section.body}</Text>
          </Card>
        ))}
      </ScrollContent>
    </StackScreen>
  );
}
