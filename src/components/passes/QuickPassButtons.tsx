import { router } from 'expo-router';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { TileRow } from '@/components/ui/content/TileRow';
import { useInstantPass } from '@/hooks/passes/useInstantPass';
import { showConfirmation } from '@/stores/useDialogStore';
import { showToast } from '@/stores/useToastStore';

const QUICK_KINDS = [
  { kind: 'taxi', icon: CarTaxiFront },
  { kind: 'courier', icon: Package },
] as const;

/** Makes a short one-time pass in two taps: the button, then its confirmation. */
export function QuickPassButtons() {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useInstantPass((pass) => {
    showToast(t('passes.quick.done'));
    router.push(`/passes/${pass.id}`);
  });

  function confirmPass(kind: (typeof QUICK_KINDS)[number]['kind']): void {
    showConfirmation({
      title: t(`passes.quick.${kind}.title`),
      message: t(`passes.quick.${kind}.message`),
      confirmLabel: t(`passes.quick.${kind}.confirm`),
      requiresNetwork: true,
      onConfirm: () =>
        mutate({ type: 'one_time', kind, guestName: t(`passes.quick.${kind}.name`) }),
    });
  }

  return (
    <TileRow>
      {QUICK_KINDS.map(({ kind, icon }) => (
        <Button
          key={kind}
          label={t(`passes.quick.${kind}.name`)}
          icon={icon}
          variant="outline"
          isLoading={isPending && variables.kind === kind}
          requiresNetwork
          onPress={() => confirmPass(kind)}
          className="flex-1 rounded-2xl"
        />
      ))}
    </TileRow>
  );
}
