import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/actions/IconButton';
import { Text } from '@/components/ui/content/Text';
import { OfflineBanner } from '@/components/ui/states/OfflineBanner';
import { BottomInsetContext } from '@/hooks/useBottomInset';
import { goBack } from '@/services/navigation';

import { Footer } from './Footer';
import { IsTabContext, TabScreen } from './TabScreen';

interface StackScreenProps {
  title: string;
  /** An IconButton at the right of the header. */
  action?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  offlineMessage?: string;
  /** Shrinks the body for the keyboard. Set it when the body is a list and the footer an input. */
  isChat?: boolean;
  onBack?: () => void;
  /** A ScrollContent or a PagedList. */
  children: ReactNode;
}

export function StackScreen({
  title,
  action,
  footer,
  offlineMessage,
  isChat = false,
  onBack = goBack,
  children,
}: StackScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  if (use(IsTabContext)) {
    return (
      <TabScreen title={title} action={action} footer={footer} offlineMessage={offlineMessage}>
        {children}
      </TabScreen>
    );
  }

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className="flex-row items-center gap-2 px-4 pb-3 pt-2">
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
        <Text
          role="heading"
          variant="header"
          numberOfLines={2}
          className="min-w-0 flex-1 text-center"
        >
          {title}
        </Text>
        <View className="min-w-11 flex-row gap-2">{action}</View>
      </View>
      <OfflineBanner message={offlineMessage} />
      <KeyboardAvoidingView
        enabled={isChat}
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        <BottomInsetContext value={footer ? 0 : insets.bottom}>
          <View className="flex-1">{children}</View>
        </BottomInsetContext>
        {!!footer && (
          <KeyboardStickyView enabled={!isChat} offset={{ opened: insets.bottom }}>
            <Footer>{footer}</Footer>
          </KeyboardStickyView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
