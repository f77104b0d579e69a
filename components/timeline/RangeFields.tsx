import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import type { RangeEdge, RangeFieldError, RangeText } from '@/lib/playback/rangeEditing';
import { formatTime } from '@/lib/playback/timeText';

/** Fits "10:15.566" at the default text size. */
const MIN_FIELD_WIDTH = 104;

const EDGES: { edge: RangeEdge; label: string }[] = [
  { edge: 'startMs', label: 'Start' },
  { edge: 'endMs', label: 'End' },
];

interface RangeFieldsProps {
  text: RangeText;
  error?: RangeFieldError | null;
  onChange: (text: RangeText) => void;
  /** Adds a "Set to playhead" button under each field. */
  getPositionMs?: () => number;
}

/** The typed start and end of a range. `parseRangeText` validates them. */
export function RangeFields({ text, error, onChange, getPositionMs }: RangeFieldsProps): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {EDGES.map(({ edge, label }) => (
        <View key={edge} style={[styles.column, { flexBasis }]}>
          <TextField
            label={label}
            value={text[edge]}
            errorMessage={error?.edge === edge ? error.message : null}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            selectTextOnFocus
            onChangeText={(value) => onChange({ ...text, [edge]: value })}
          />
          {getPositionMs && (
            <Button
              label="At playhead"
              accessibilityLabel={`Set ${label.toLowerCase()} to playhead`}
              variant="secondary"
              shape="pill"
              onPress={() => onChange({ ...text, [edge]: formatTime(getPositionMs(), 3) })}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
});
