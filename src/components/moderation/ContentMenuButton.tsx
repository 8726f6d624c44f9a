import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton, type MenuButtonProps } from '@/components/ui/actions/MenuButton';
import { type Author, canBlockAuthor, canReportAuthor } from '@/domain/moderation/permissions';
import { useBlockAuthor } from '@/hooks/moderation/useBlockedAuthors';
import type { ReportTarget } from '@/hooks/moderation/useReports';
import { useUser } from '@/hooks/useSession';
import { showConfirmation } from '@/stores/useDialogStore';

import { ReportSheet } from './ReportSheet';

interface ContentMenuButtonProps extends MenuButtonProps {
  target: ReportTarget;
  author: Author;
  onBlocked?: () => void;
}

/** The menu of a post or comment. It appends Report and Block author where the user may use them. */
export function ContentMenuButton({
  items,
  target,
  author,
  isLoading,
  onBlocked,
  ...buttonProps
}: ContentMenuButtonProps) {
  const { t } = useTranslation();
  const user = useUser();
  const [isReporting, setIsReporting] = useState(false);
  const blockAuthor = useBlockAuthor(onBlocked);

  function confirmBlock(): void {
    showConfirmation({
      title: t('moderation.block.title', { name: author.authorName }),
      message: t('moderation.block.message'),
      confirmLabel: t('moderation.block.confirm'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => blockAuthor.mutate(author.authorId),
    });
  }

  return (
    <>
      <MenuButton
        {...buttonProps}
        isLoading={isLoading || blockAuthor.isPending}
        items={[
          ...items,
          canReportAuthor(user, author) && {
            label: t('moderation.report.label'),
            icon: Flag,
            onPress: () => setIsReporting(true),
          },
          canBlockAuthor(user, author) && {
            label: t('moderation.block.label'),
            icon: UserX,
            isDestructive: true,
            onPress: confirmBlock,
          },
        ]}
      />
      {isReporting && (
        <ReportSheet
          target={target}
          isByManager={author.authorRole === 'manager'}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}
