import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { View } from 'react-native';

import { Card } from '@/components/ui/content/Card';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { useCalendar } from '@/hooks/useCalendar';
import type { HandoverNoteResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

interface HandoverNoteProps {
  note: HandoverNoteResponse;
  /** Makes the card a preview of the note's first lines. */
  onPress?: () => void;
}

export function HandoverNote({ note, onPress }: HandoverNoteProps) {
  const calendar = useCalendar();
  return (
    <Card onPress={onPress} className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Icon icon={ClipboardList} size={16} color="accent" />
        <Text variant="meta" color="muted" className="flex-1">
          {joinMeta(note.guardName, calendar.formatDateTime(note.writtenAt))}
        </Text>
      </View>
      <Text numberOfLines={onPress ? 3 : undefined}>{note.text}</Text>
    </Card>
  );
}
