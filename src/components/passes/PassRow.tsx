import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { usePassState } from '@/hooks/passes/usePassState';
import { usePassText } from '@/hooks/passes/usePassText';
import { useUser } from '@/hooks/useSession';
import type { PassResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { formatPlate, STATE_APPEARANCE } from './passAppearance';

export function PassRow({ pass }: { pass: PassResponse }) {
  const { t } = useTranslation();
  const { describeState, getGuestName } = usePassText();
  const isGuard = useUser().role === 'guard';
  const state = usePassState(pass);
  const summary = joinMeta(
    isGuard && t('common.house', { number: pass.houseNumber }),
    t(`passes.types.${pass.type}`),
    formatPlate(pass.plate),
  );
  return (
    <Row
      {...STATE_APPEARANCE[state]}
      title={getGuestName(pass)}
      titleLines={2}
      meta={`${summary}\n${describeState(pass, state)}`}
      onPress={() => router.push(`/passes/${pass.id}`)}
    />
  );
}
