import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import BellRing from 'lucide-react-native/icons/bell-ring';
import House from 'lucide-react-native/icons/house';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GuestHeading } from '@/components/passes/GuestHeading';
import { IconButton } from '@/components/ui/actions/IconButton';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { getTabBarOffset } from '@/components/ui/screens/TabBar';
import { Notice } from '@/components/ui/states/Notice';
import { FLOATING_SHADOW, MOTION_DURATION_MS, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useHasSeveralMemberships } from '@/hooks/accounts/useMemberships';
import { useActiveIncident } from '@/hooks/alarms/useIncidents';
import { useUnsentPanic } from '@/hooks/alarms/usePanic';
import { useWaitingTime } from '@/hooks/entryRequests/useEntryRequests';
import { useUser } from '@/hooks/useSession';
import type { EntryRequestResponse } from '@/http/generated/api.schemas';
import { formatMembership } from '@/services/memberships';

import { DecisionButtons } from './DecisionButtons';

const SCREEN_MARGIN = 8;
// Answers are enabled after this delay, to ignore a tap aimed at the screen or card that was here.
const ANSWER_DELAY_MS = 1000;

interface EntryRequestPromptProps {
  request: EntryRequestResponse;
  onDismiss: () => void;
}

/** A floating card, not a modal sheet, so that it never blocks Panic or interrupts typing. */
export function EntryRequestPrompt({ request, onDismiss }: EntryRequestPromptProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { elapsedTime, hasExpired } = useWaitingTime(request);
  const [isAnswerDisabled, setIsAnswerDisabled] = useState(true);
  const title = t('entryRequests.prompt');
  const user = useUser();
  const hasSeveralMemberships = useHasSeveralMemberships();
  const unsentPanic = useUnsentPanic();
  const activeIncident = useActiveIncident().data;
  // An incident's status is at the top of Home and Security, and must stay visible.
  const position =
    unsentPanic || activeIncident
      ? { bottom: getTabBarOffset(insets.bottom) + TAB_BAR_HEIGHT + SCREEN_MARGIN }
      : { top: insets.top + SCREEN_MARGIN };

  useEffect(() => {
    const timer = setTimeout(() => setIsAnswerDisabled(false), ANSWER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}: ${request.guestName}`);
    notificationAsync(NotificationFeedbackType.Warning).catch(() => undefined);
  }, [title, request.guestName]);

  if (hasExpired) {
    return null;
  }
  return (
    <Animated.View
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={{
        position: 'absolute',
        ...position,
        left: insets.left + SCREEN_MARGIN,
        right: insets.right + SCREEN_MARGIN,
      }}
    >
      <View
        className="gap-3.5 rounded-3xl border-2 border-accent bg-surface p-4 pt-1.5"
        style={FLOATING_SHADOW}
      >
        <View>
          <View className="flex-row items-center gap-2">
            <Icon icon={BellRing} size={16} color="accent" strokeWidth={2.4} />
            <Text role="heading" variant="overline" color="accent" className="flex-1">
              {title}
            </Text>
            <IconButton
              icon={X}
              label={t('entryRequests.dismiss')}
              variant="plain"
              onPress={onDismiss}
              className="-mr-2.5"
            />
          </View>
          <GuestHeading guest={request} meta={t('entryRequests.waitingFor', { elapsedTime })} />
        </View>
        {hasSeveralMemberships && <Notice icon={House} message={formatMembership(user)} />}
        <DecisionButtons requestId={request.id} isDisabled={isAnswerDisabled} />
      </View>
    </Animated.View>
  );
}
