import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { IconButton } from '@/components/ui/actions/IconButton';
import { ScrollContent } from '@/components/ui/screens/ScrollContent';
import { StackScreen } from '@/components/ui/screens/StackScreen';
import { isUsable } from '@/domain/passes/passValidity';
import { useRevokePass } from '@/hooks/passes/usePasses';
import { usePassState } from '@/hooks/passes/usePassState';
import { useServices } from '@/hooks/useServices';
import type { PassResponse } from '@/http/generated/api.schemas';
import { showErrorToast } from '@/services/i18n';
import { showConfirmation } from '@/stores/useDialogStore';

import { PassEntries } from './PassEntries';
import { PassTicket } from './PassTicket';
import { PlateSheet } from './PlateSheet';

interface HouseholdPassProps {
  pass: PassResponse;
  onRefresh: () => Promise<unknown>;
}

export function HouseholdPass({ pass, onRefresh }: HouseholdPassProps) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const ticketRef = useRef<View>(null);
  const revocation = useRevokePass(pass.id);
  const state = usePassState(pass, 1000);
  const [isPlateOpen, setIsPlateOpen] = useState(false);

  function confirmRevocation(): void {
    showConfirmation({
      title: t('passes.revoke.title'),
      message: t('passes.revoke.message'),
      confirmLabel: t('passes.revoke.confirm'),
      isDestructive: true,
      requiresNetwork: true,
      onConfirm: () => revocation.mutate(),
    });
  }

  function openPrefilledForm(): void {
    router.push({ pathname: '/passes/new', params: { earlierId: pass.id } });
  }

  const footer = isUsable(state) ? (
    <View className="flex-row flex-wrap-reverse gap-2">
      <Button
        label={t('passes.revoke.action')}
        variant="secondary"
        isLoading={revocation.isPending}
        requiresNetwork
        onPress={confirmRevocation}
        className="grow px-3"
      />
      <Button
        label={t('passes.share')}
        icon={Share}
        onPress={() => void sharing.shareViewAsImage(ticketRef).catch(showErrorToast)}
        className="max-w-full grow-[3] px-3"
      />
    </View>
  ) : (
    <Button
      label={t('passes.inviteAgain')}
      icon={Repeat}
      requiresNetwork
      onPress={openPrefilledForm}
    />
  );

  return (
    <StackScreen
      title={t('passes.passTitle')}
      offlineMessage={isUsable(state) ? t('passes.offline.pass') : undefined}
      action={
        isUsable(state) &&
        !!pass.plate && (
          <IconButton
            icon={Car}
            label={t('passes.plate.change')}
            requiresNetwork
            onPress={() => setIsPlateOpen(true)}
          />
        )
      }
      footer={footer}
    >
      <ScrollContent onRefresh={onRefresh}>
        {isUsable(state) && !pass.plate && (
          <Button
            label={t('passes.plate.add')}
            icon={Car}
            variant="outline"
            isCompact
            requiresNetwork
            onPress={() => setIsPlateOpen(true)}
          />
        )}
        <View ref={ticketRef} collapsable={false} className="bg-background">
          <PassTicket pass={pass} state={state} />
        </View>
        <PassEntries passId={pass.id} />
      </ScrollContent>
      {isPlateOpen && <PlateSheet pass={pass} onClose={() => setIsPlateOpen(false)} />}
    </StackScreen>
  );
}
