import { router } from 'expo-router';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings-2';
import Vote from 'lucide-react-native/icons/vote';
import Wrench from 'lucide-react-native/icons/wrench';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/actions/Touchable';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsManager } from '@/hooks/useSession';
import { mergeClasses } from '@/utils/classNames';

const COMMUNITY_SHORTCUTS = [
  { name: 'polls', icon: Vote, path: '/polls' },
  { name: 'events', icon: PartyPopper, path: '/events' },
] as const;
const HOUSEHOLD_SHORTCUTS = [
  { name: 'pass', icon: QrCode, path: '/passes/new' },
  { name: 'request', icon: Wrench, path: '/requests/new' },
  ...COMMUNITY_SHORTCUTS,
] as const;
const MANAGER_SHORTCUTS = [
  { name: 'manage', icon: Settings, path: '/manage' },
  { name: 'outages', icon: ZapOff, path: '/outages' },
  ...COMMUNITY_SHORTCUTS,
] as const;

export function Shortcuts({ pendingPollCount }: { pendingPollCount: number }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const shortcuts = useIsManager() ? MANAGER_SHORTCUTS : HOUSEHOLD_SHORTCUTS;
  const pollHint = pendingPollCount > 0 ? t('home.shortcuts.pendingPoll') : undefined;
  return (
    <View className="flex-row flex-wrap gap-y-2 py-1">
      {shortcuts.map(({ name, icon, path }) => (
        <Touchable
          key={name}
          aria-label={t(`home.shortcuts.${name}`)}
          accessibilityHint={name === 'polls' ? pollHint : undefined}
          onPress={() => router.push(path)}
          className={mergeClasses(
            'items-center gap-1.5',
            isNarrow ? 'min-w-[60px] grow' : 'flex-1',
            hasLargeText && 'w-1/2 px-1',
          )}
        >
          <View className="size-[52px] items-center justify-center rounded-full bg-inset">
            <Icon icon={icon} size={22} />
            {name === 'polls' && pendingPollCount > 0 && (
              <View className="absolute right-0 top-0 size-3.5 rounded-full border-2 border-background bg-accent" />
            )}
          </View>
          <Text
            variant="caption"
            className={isNarrow ? 'font-medium text-[11px] leading-[16px]' : 'font-medium'}
          >
            {t(`home.shortcuts.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
