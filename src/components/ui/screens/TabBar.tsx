import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { FLOATING_SHADOW, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useToastClearance } from '@/hooks/useToastClearance';

export interface Tab {
  name: string;
  label: string;
  icon: LucideIcon;
}

export function getTabBarOffset(bottomInset: number): number {
  return Math.max(bottomInset, 12);
}

export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: Tab[] }) {
  const bottom = getTabBarOffset(insets.bottom);
  const handleLayout = useToastClearance(useIsFocused(), bottom);
  return (
    <>
      {/* Hides what scrolls below the bar. Its upper edge is behind the bar's widest point. */}
      <View
        className="absolute inset-x-0 bottom-0 bg-background"
        style={{ height: bottom + TAB_BAR_HEIGHT / 2 }}
      />
      <View
        role="tablist"
        onLayout={handleLayout}
        className="absolute inset-x-4 flex-row rounded-full border border-border bg-surface px-2"
        style={[FLOATING_SHADOW, { height: TAB_BAR_HEIGHT, bottom }]}
      >
        {tabs.map(({ name, label, icon }) => {
          const isActive = state.routes[state.index]?.name === name;
          const color = isActive ? 'foreground' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              // The labels keep their size; iOS shows one enlarged on a long press instead.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(name)}
              className="min-w-11 grow items-center justify-center gap-0.5"
            >
              <Icon icon={icon} size={22} color={color} strokeWidth={isActive ? 2.25 : 1.75} />
              <Text
                color={color}
                allowFontScaling={false}
                numberOfLines={1}
                className={`text-[11px] leading-[14px] ${isActive ? 'font-semibold' : 'font-medium'}`}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
