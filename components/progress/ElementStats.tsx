import { useMemo, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CountTile, StatTile, StatTileRow } from '@/components/ui/StatTile';
import { colors } from '@/constants/theme';
import type { SkatingElement } from '@/domain/elements/element';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatSeconds } from '@/lib/playback/timeText';
import { summarizeAirTimes } from '@/lib/progress/airTimes';
import { type Attempt, countSessions } from '@/lib/progress/attempts';
import { computeLandingRate } from '@/lib/progress/landingRate';
import { formatLandingRate, getSuccessLabel } from '@/lib/progress/progressText';

import { ElementTrends } from './ElementTrends';

/** `attempts` are those of `element`, newest first. */
export function ElementStats({
  element,
  attempts,
}: {
  element: SkatingElement;
  attempts: readonly Attempt[];
}): ReactElement {
  const navigation = useRootNavigation();
  const airTimes = useMemo(() => summarizeAirTimes(attempts, element), [attempts, element]);
  const landingRate = computeLandingRate(attempts);
  const [latestAttempt, ...earlierAttempts] = attempts;
  const firstAttempt = earlierAttempts.at(-1);

  return (
    <>
      <StatTileRow>
        <StatTile
          label={getSuccessLabel(element.category)}
          value={landingRate ? formatLandingRate(landingRate) : '–'}
          color={colors.accent}
        />
        {airTimes ? (
          <StatTile label="Best air time" value={formatSeconds(airTimes.bestMs)} />
        ) : (
          <CountTile noun="Session" count={countSessions(attempts)} />
        )}
      </StatTileRow>
      {!landingRate && (
        <AppText variant="secondary" color={colors.textMuted}>
          Give attempts an outcome in their session to see how often they are clean.
        </AppText>
      )}
      {firstAttempt && latestAttempt && (
        <Button
          label="First and latest"
          variant="accent"
          icon="git-compare"
          onPress={() =>
            navigation.navigate('Comparison', {
              firstSegmentId: firstAttempt.segment.id,
              secondSegmentId: latestAttempt.segment.id,
            })
          }
        />
      )}
      <ElementTrends element={element} attempts={attempts} airTimes={airTimes} />
    </>
  );
}
