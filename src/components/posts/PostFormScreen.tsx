import PinOff from 'lucide-react-native/icons/pin-off';
import { useTranslation } from 'react-i18next';

import { DocumentField } from '@/components/documents/DocumentField';
import { AttachmentField } from '@/components/files/AttachmentField';
import { TextField } from '@/components/ui/fields/TextField';
import { FormScreen } from '@/components/ui/screens/FormScreen';
import { Notice } from '@/components/ui/states/Notice';
import { usePostForm } from '@/hooks/posts/usePosts';
import { useIsManager } from '@/hooks/useSession';
import type { PostResponse } from '@/http/generated/api.schemas';
import {
  createPostBodyBodyMax,
  createPostBodyFileIdsMax,
  createPostBodyTitleMax,
} from '@/http/generated/validation';

export function PostFormScreen({ post }: { post?: PostResponse }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const form = usePostForm(post);
  return (
    <FormScreen
      form={form}
      title={post ? t('posts.edit') : t('posts.create')}
      submitLabel={post ? t('common.save') : t('posts.publish')}
    >
      {post?.pinned && !isManager && (
        <Notice icon={PinOff} tone="warning" message={t('posts.form.unpinNotice')} />
      )}
      <TextField
        control={form.control}
        name="title"
        label={t('posts.form.title')}
        placeholder={t('posts.form.titlePlaceholder')}
        lengthLimit={createPostBodyTitleMax}
      />
      <TextField
        multiline
        control={form.control}
        name="body"
        label={t('posts.form.body')}
        hint={t('posts.form.audience')}
        lengthLimit={createPostBodyBodyMax}
        className="min-h-44"
      />
      <AttachmentField
        control={form.control}
        name="photos"
        label={t('posts.form.photos')}
        maxCount={createPostBodyFileIdsMax}
      />
      {isManager && (
        <DocumentField control={form.control} name="documentId" label={t('posts.form.document')} />
      )}
    </FormScreen>
  );
}
