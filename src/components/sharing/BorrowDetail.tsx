import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContactRow } from '@/components/households/ContactRow';
import { Card } from '@/components/ui/content/Card';
import { DetailRow } from '@/components/ui/content/DetailRow';
import { SectionLabel } from '@/components/ui/content/SectionLabel';
import { Text } from '@/components/ui/content/Text';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { useCalendar } from '@/hooks/useCalendar';
import { useIsManager } from '@/hooks/useSession';
import type { BorrowResponse } from '@/http/generated/api.schemas';
import { invalidateResources } from '@/http/queryClient';

import { BorrowBadge } from './BorrowBadge';
import { BorrowNotices } from './BorrowNotices';
import { CancelBorrowButton } from './CancelBorrowButton';
import { ItemPhoto } from './ItemPhoto';
import { ManagerBorrowActions } from './ManagerBorrowActions';

export function BorrowDetail({ borrow }: { borrow: BorrowResponse }) {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const isManager = useIsManager();
  const { userName, userPhone, houseNumber, returnedAt } = borrow;
  const Actions = isManager ? ManagerBorrowActions : CancelBorrowButton;

  return (
    <StackScreen
      title={t('sharing.borrow.title')}
      footer={(borrow.canCancel || borrow.canReturn) && <Actions borrow={borrow} />}
    >
      <ScrollContent onRefresh={() => invalidateResources(['sharing'])}>
        <Card className="p-0" onPress={() => router.push(`/sharing/${borrow.itemId}`)}>
          <ItemPhoto
            photo={borrow.itemPhoto}
            kind={borrow.itemKind}
            isFullSize
            className="aspect-[2/1] w-full rounded-none"
          />
          <View className="flex-row flex-wrap items-center justify-between gap-2 p-4">
            <Text variant="heading" className="max-w-full">
              {borrow.itemName}
            </Text>
            <BorrowBadge borrow={borrow} />
          </View>
        </Card>
        <BorrowNotices borrow={borrow} />
        <RowGroup>
          <DetailRow
            label={t('sharing.form.start')}
            value={calendar.formatDateTime(borrow.start)}
          />
          <DetailRow label={t('sharing.form.end')} value={calendar.formatDateTime(borrow.end)} />
          {!!returnedAt && (
            <DetailRow
              label={t('sharing.borrow.returnedAt')}
              value={calendar.formatDateTime(returnedAt)}
            />
          )}
          {isManager && <ContactRow name={userName} houseNumber={houseNumber} phone={userPhone} />}
        </RowGroup>
        {!!borrow.comment && (
          <>
            <SectionLabel label={t('sharing.borrow.comment')} />
            <Card>
              <Text>{borrow.comment}</Text>
            </Card>
          </>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
