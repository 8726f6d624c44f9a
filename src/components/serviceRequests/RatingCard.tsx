import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/actions/Button';
import { Touchable } from '@/components/ui/actions/Touchable';
import { Card } from '@/components/ui/content/Card';
import { Text } from '@/components/ui/content/Text';
import { useRateRequest } from '@/hooks/serviceRequests/useRequestChanges';
import { useUser } from '@/hooks/useSession';
import { usePalette } from '@/hooks/useTheme';
import type { RequestResponse } from '@/http/generated/api.schemas';

import { RatingCommentSheet } from './RatingCommentSheet';

const SCORES = [1, 2, 3, 4, 5];

/** The household rates finished work here. Anyone else sees the rating once it exists. */
export function RatingCard({ request }: { request: RequestResponse }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const canRate = !!useUser().houseId;
  const rate = useRateRequest(request);
  const [isCommenting, setIsCommenting] = useState(false);
  const { rating } = request;
  const shownScore = rate.isPending ? rate.variables : (rating?.score ?? 0);
  if (!request.resolvedAt || !(canRate || rating)) {
    return null;
  }
  const ownTitleKey = rating ? 'own' : 'question';

  return (
    <Card className="items-center gap-1 py-3">
      <Text variant="label">{t(`serviceRequests.rating.${canRate ? ownTitleKey : 'given'}`)}</Text>
      <View role="radiogroup" aria-label={t('serviceRequests.rating.given')} className="flex-row">
        {SCORES.map((score) => (
          <Touchable
            key={score}
            role="radio"
            aria-label={t('serviceRequests.rating.score', { score })}
            aria-checked={score === shownScore}
            disabled={!canRate || rate.isPending}
            onPress={() => rate.mutate(score)}
            className="size-11 items-center justify-center"
          >
            <Star
              size={28}
              strokeWidth={1.6}
              color={score <= shownScore ? palette.accent : palette.muted}
              fill={score <= shownScore ? palette.accent : 'none'}
            />
          </Touchable>
        ))}
      </View>
      {!!rating?.comment && (
        <Text color="muted" className="text-center">
          {rating.comment}
        </Text>
      )}
      {canRate && rating && (
        <Button
          isCompact
          variant="plain"
          label={t(`serviceRequests.rating.${rating.comment ? 'editComment' : 'addComment'}`)}
          onPress={() => setIsCommenting(true)}
        />
      )}
      {isCommenting && (
        <RatingCommentSheet request={request} onClose={() => setIsCommenting(false)} />
      )}
    </Card>
  );
}
