import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/lists/Row';
import { getPassState } from '@/domain/passes/passValidity';
import { usePassText } from '@/hooks/passes/usePassText';
import { useNow } from '@/hooks/useNow';
import { useUser } from '@/hooks/useSession';
import type { PassResponse } from '@/http/generated/api.schemas';
import { joinMeta } from '@/utils/text';

import { formatPlate, STATE_APPEARANCE } from './passAppearance';

export function PassRow({ pass }: { pass: PassResponse }) {
  const { t } = useTranslation();
  const { describeState, getGuestName } = usePassText();
  const isGuard = useUser().role === 'guard';
  const state = getPassState(pass, useNow());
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
