import { useState, type ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/activity/MissingRecordScreen';
import { AttemptChooser } from '@/components/comparison/AttemptChooser';
import { AttemptComparison, type ComparedSegment } from '@/components/comparison/AttemptComparison';
import { useLog } from '@/hooks/session/useLog';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import type { RootScreenProps } from '@/lib/navigation/routes';

function useComparedSegment(segmentId = ''): ComparedSegment | undefined {
  const segment = useLog((log) => log.segments.get(segmentId));
  const media = useLog((log) => log.media.get(segment?.mediaId ?? ''));
  return segment && media && { segment, media };
}

export function ComparisonScreen({ navigation, route }: RootScreenProps<'Comparison'>): ReactElement {
  const first = useComparedSegment(route.params.firstSegmentId);
  const second = useComparedSegment(route.params.secondSegmentId);
  const [isChangingSecond, setIsChangingSecond] = useState(false);
  const closeChooser = (): void => setIsChangingSecond(false);
  useAndroidBack(isChangingSecond, closeChooser);

  function selectSecond(secondSegmentId: string): void {
    navigation.setParams({ secondSegmentId });
    closeChooser();
  }

  if (!first) return <MissingRecordScreen noun="attempt" />;
  if (!second || isChangingSecond) {
    const goBack = second ? closeChooser : navigation.goBack;
    return <AttemptChooser firstSegment={first.segment} onSelect={selectSecond} onBack={goBack} />;
  }
  return (
    <AttemptComparison
      key={second.segment.id}
      first={first}
      second={second}
      onChangeSecond={() => setIsChangingSecond(true)}
    />
  );
}
