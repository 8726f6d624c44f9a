import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/actions/Button';
import { Card } from '@/components/ui/content/Card';
import { Notice } from '@/components/ui/states/Notice';
import { useAdmission } from '@/hooks/passes/useAdmission';
import { usePassText } from '@/hooks/passes/usePassText';
import { ApiError } from '@/http/errors';
import type { PassResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { GuestHeading } from './GuestHeading';

interface AdmissionCardProps {
  pass: PassResponse;
  onAdmitted: () => void;
}

/** Shows the Mark used button, or the refusal reason. Set `key` to the pass id. */
export function AdmissionCard({ pass: listedPass, onAdmitted }: AdmissionCardProps) {
  const { t } = useTranslation();
  const { describeState } = usePassText();
  const { pass, state, mutation } = useAdmission(listedPass);
  const { error } = mutation;
  const serverRefusal = error instanceof ApiError ? error.userMessage : undefined;
  const refusal = state === 'active' ? serverRefusal : describeState(pass, state);

  function renderDecision() {
    if (mutation.isSuccess) {
      const message = t(`passes.gate.outcomes.${mutation.data}`);
      return <Notice icon={Check} tone="success" message={message} />;
    }
    if (refusal && !mutation.isPending) {
      return <Notice icon={Ban} tone="danger" title={t('passes.gate.refuse')} message={refusal} />;
    }
    return (
      <Button
        label={t('passes.gate.markUsed')}
        icon={Check}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(undefined, { onSuccess: onAdmitted })}
      />
    );
  }

  return (
    <Card className="gap-3.5">
      <GuestHeading
        guest={pass}
        meta={joinMeta(
          t('common.house', { number: pass.houseNumber }),
          t(`passes.types.${pass.type}`),
          !refusal && describeState(pass, state),
        )}
      />
      {renderDecision()}
    </Card>
  );
}
