import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentRow } from '@/components/activity/SegmentRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, useBottomInset } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { formatDate } from '@/domain/calendarDates';
import type { Segment } from '@/domain/records/log';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { useLog } from '@/hooks/session/useLog';
import { listOtherAttempts } from '@/lib/playback/otherAttempts';
import { getSegmentTitle } from '@/lib/playback/segmentText';
import { formatTime } from '@/lib/playback/timeText';

const FILTER_OPTIONS = [
  { value: true, label: 'Same element' },
  { value: false, label: 'All attempts' },
];

interface AttemptChooserProps {
  firstSegment: Segment;
  onSelect: (segmentId: string) => void;
  onBack: () => void;
}

export function AttemptChooser({ firstSegment, onSelect, onBack }: AttemptChooserProps): ReactElement {
  const log = useLog((state) => state);
  const element = useElementResolver()(firstSegment.elementId);
  const bottomInset = useBottomInset();
  const attempts = useMemo(() => listOtherAttempts(log, firstSegment), [log, firstSegment]);
  const sameElementAttempts = element ? attempts.filter(({ segment }) => segment.elementId === element.id) : [];
  const [isSameElementOnly, setIsSameElementOnly] = useState(true);
  const canFilter = sameElementAttempts.length > 0;

  return (
    <Screen
      layout="fill"
      header={<ScreenHeader title="Compare with…" subtitle={getSegmentTitle(firstSegment, element)} onBack={onBack} />}
    >
      {canFilter && (
        <View style={styles.filter}>
          <SegmentedControl
            accessibilityLabel="Attempts to list"
            options={FILTER_OPTIONS}
            value={isSameElementOnly}
            onChange={setIsSameElementOnly}
          />
        </View>
      )}
      {attempts.length === 0 ? (
        <EmptyState
          icon="git-compare"
          title="Nothing to compare with yet"
          message="Add a segment for another attempt first."
        >
          <Button label="Back to the clip" variant="secondary" onPress={onBack} />
        </EmptyState>
      ) : (
        <FlashList
          key={String(isSameElementOnly)}
          data={canFilter && isSameElementOnly ? sameElementAttempts : attempts}
          keyExtractor={({ segment }) => segment.id}
          contentContainerStyle={{ paddingBottom: bottomInset + spacing.lg }}
          renderItem={({ item: { segment, date, otherSkaterName } }) => (
            <View style={styles.row}>
              <SegmentRow
                segment={segment}
                subtitle={[formatDate(date), formatTime(segment.startMs, 0), otherSkaterName]
                  .filter(Boolean)
                  .join(' · ')}
                onPress={onSelect}
              />
            </View>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
