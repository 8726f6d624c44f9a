import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/content/Text';
import { OfflineBanner } from '@/components/ui/states/OfflineBanner';
import { TAB_BAR_HEIGHT } from '@/constants/theme';
import { BottomInsetContext } from '@/hooks/useBottomInset';

import { getTabBarOffset } from './TabBar';

/** True inside a tab, where a StackScreen has nothing to go back to and renders as a TabScreen. */
export const IsTabContext = createContext(false);

/** What every tab shows above its title. */
export const TabOverlineContext = createContext<ReactNode>(null);

interface TabScreenProps {
  title: ReactNode;
  action?: ReactNode;
  /** Stays above the tab bar. */
  footer?: ReactNode;
  offlineMessage?: string;
  /** A ScrollContent or a PagedList. */
  children: ReactNode;
}

export function TabScreen({ title, action, footer, offlineMessage, children }: TabScreenProps) {
  const insets = useSafeAreaInsets();
  const overline = use(TabOverlineContext);
  const tabBarInset = getTabBarOffset(insets.bottom) + TAB_BAR_HEIGHT;
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {!!overline && <View className="z-10 -mb-2 px-4">{overline}</View>}
      <View className="min-h-16 flex-row items-center gap-3 px-4 pb-3 pt-2">
        <View className="flex-1">
          {typeof title === 'string' ? (
            <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {action}
      </View>
      <OfflineBanner message={offlineMessage} />
      <BottomInsetContext value={footer ? 0 : tabBarInset}>
        <View className="flex-1">{children}</View>
      </BottomInsetContext>
      {!!footer && (
        <View
          className="gap-2 border-t border-border px-4 py-3"
          style={{ marginBottom: tabBarInset }}
        >
          {footer}
        </View>
      )}
    </View>
  );
}
