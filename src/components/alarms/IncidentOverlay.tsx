import Siren from 'lucide-react-native/icons/siren';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MembershipScope } from '@/components/accounts/MembershipScope';
import { Button } from '@/components/ui/actions/Button';
import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Portal } from '@/components/ui/overlays/Portal';
import { SilentErrorBoundary } from '@/components/ui/states/SilentErrorBoundary';
import { useHasSeveralMemberships } from '@/hooks/accounts/useMemberships';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useUser } from '@/hooks/useSession';
import type { SecurityEventResponse } from '@/http/generated/api.schemas';
import { closeDialog } from '@/stores/useDialogStore';

import { DisconnectedNotice } from './DisconnectedNotice';
import { formatIncidentTitle } from './eventAppearance';
import { IncidentCard } from './IncidentCard';

interface IncidentOverlayProps {
  incidents: SecurityEventResponse[];
  onOpen: (incident: SecurityEventResponse) => void;
  onSilence: () => void;
}

export function IncidentOverlay({ incidents, onOpen, onSilence }: IncidentOverlayProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const user = useUser();
  const hasSeveralMemberships = useHasSeveralMemberships();
  const announcement = incidents.map(formatIncidentTitle).join('. ');
  useBackHandler(onSilence);

  useEffect(() => {
    Keyboard.dismiss();
    closeDialog();
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Portal>
      {/* A portal renders outside the scope of its owner. */}
      <MembershipScope membership={user}>
        <View
          role="alertdialog"
          aria-modal
          aria-label={t('alarms.desk.interruption')}
          onAccessibilityEscape={onSilence}
          className="absolute inset-0 bg-panic"
          style={{
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          <ScrollView contentContainerClassName="grow justify-center gap-3 p-4">
            <View className="items-center gap-3 pb-3">
              <Icon icon={Siren} size={72} color="white" strokeWidth={1.5} />
              <Text role="heading" variant="header" color="white" className="text-center">
                {t('alarms.desk.interruption')}
              </Text>
              {incidents.length === 1 && (
                <Text variant="hero" color="white" className="text-center">
                  {t('common.house', { number: incidents[0]?.houseNumber })}
                </Text>
              )}
              {hasSeveralMemberships && (
                <Text variant="header" color="white" className="text-center">
                  {user.townName}
                </Text>
              )}
            </View>
            <DisconnectedNotice />
            {incidents.map((incident) => (
              <SilentErrorBoundary
                key={incident.id}
                fallback={
                  <Text variant="heading" color="white" className="text-center">
                    {formatIncidentTitle(incident)}
                  </Text>
                }
              >
                <IncidentCard incident={incident} onOpen={() => onOpen(incident)} />
              </SilentErrorBoundary>
            ))}
          </ScrollView>
          <Button
            label={t('alarms.desk.silence')}
            icon={VolumeX}
            variant="danger"
            onPress={onSilence}
            className="m-4 border border-white"
          />
        </View>
      </MembershipScope>
    </Portal>
  );
}
