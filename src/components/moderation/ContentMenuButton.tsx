import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { type Author, canBlockAuthor, canReportAuthor } from '@/hooks/moderation/permissions';
import { useBlockAuthor } from '@/hooks/moderation/useBlockedAuthors';
import type { ReportTarget } from '@/hooks/moderation/useReports';
import { useUser } from '@/hooks/useSession';
import { type MenuItem, showConfirmation, showMenu } from '@/stores/useDialogStore';

import { ReportSheet } from './ReportSheet';

interface ContentMenuButtonProps {
  label: string;
  title: string;
  /** Listed before Report and Block author. */
  items: (MenuItem | false)[];
  target: ReportTarget;
  author: Author;
  variant?: 'secondary' | 'plain';
  isLoading: boolean;
  onBlocked?: () => void;
}

/** The menu of a post or comment. It adds Report and Block author where the user may use them. */
export function ContentMenuButton({
  title,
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
      onConfirm: () => blockAuthor.mutate(author.authorId),
    });
  }

  function openMenu(): void {
    showMenu(title, [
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
    ]);
  }

  return (
    <>
      <IconButton
        {...buttonProps}
        icon={Ellipsis}
        requiresNetwork
        isLoading={isLoading || blockAuthor.isPending}
        onPress={openMenu}
      />
      {isReporting && <ReportSheet target={target} onClose={() => setIsReporting(false)} />}
    </>
  );
}
