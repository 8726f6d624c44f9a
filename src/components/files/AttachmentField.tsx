import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Field } from '@/components/ui/fields/Field';
import type { FormFieldProps } from '@/components/ui/types';
import { useAttachmentPicker } from '@/hooks/files/useAttachmentPicker';
import type { Attachment } from '@/services/attachments';

import { AttachmentTile } from './AttachmentTile';

interface AttachmentFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  maxCount: number;
  allowsPdf?: boolean;
}

/** Holds `Attachment[]`. The form's `submit` turns them into ids with uploadAttachments. */
export function AttachmentField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  maxCount,
  allowsPdf,
}: AttachmentFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const attachments: Attachment[] = value;
  const openPicker = useAttachmentPicker({
    remainingCount: maxCount - attachments.length,
    allowsPdf,
    onPick: (newAttachments) => onChange([...attachments, ...newAttachments]),
  });

  return (
    <Field
      label={label}
      hint={hint}
      error={error?.message}
      counter={maxCount > 1 ? `${attachments.length} / ${maxCount}` : undefined}
    >
      <View className="flex-row flex-wrap gap-2">
        {attachments.map((attachment) => (
          <AttachmentTile
            key={attachment.id}
            attachment={attachment}
            onRemove={() => onChange(attachments.filter((other) => other !== attachment))}
          />
        ))}
        {attachments.length < maxCount && (
          <Touchable
            aria-label={t('files.attach')}
            onPress={openPicker}
            className="min-h-[88px] min-w-[88px] items-center justify-center gap-1 rounded-xl border border-dashed border-muted p-2"
          >
            <Icon icon={allowsPdf ? Paperclip : Camera} />
            <Text variant="caption">{t('common.add')}</Text>
          </Touchable>
        )}
      </View>
    </Field>
  );
}
