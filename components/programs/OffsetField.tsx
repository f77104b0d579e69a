import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Stepper } from '@/components/playback/Stepper';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { formatOffset, parseOffset } from '@/lib/programs/musicMapping';

const STEPS = [
  { stepMs: 1000, text: '1 s' },
  { stepMs: 100, text: '0.1 s' },
];

/** The numeric keypad of iOS has no minus sign. */
const SIGNED_DECIMAL_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface OffsetFieldProps {
  label: string;
  text: string;
  /** Says in words what a valid offset means. */
  describeOffset: (offsetMs: number) => string;
  onChange: Dispatch<SetStateAction<string>>;
}

/** A signed time that can be stepped or typed. `parseOffset` reads `text`. */
export function OffsetField({ label, text, describeOffset, onChange }: OffsetFieldProps): ReactElement {
  const offsetMs = parseOffset(text);

  return (
    <>
      <View style={styles.steppers}>
        {STEPS.map(({ stepMs, text: stepText }) => (
          <Stepper
            key={stepMs}
            valueText={stepText}
            decrementLabel={`${stepText} earlier`}
            incrementLabel={`${stepText} later`}
            onStep={(direction) =>
              onChange((current) => formatOffset((parseOffset(current) ?? 0) + direction * stepMs))
            }
          />
        ))}
      </View>
      <TextField
        label={label}
        value={text}
        hint={offsetMs === null ? undefined : describeOffset(offsetMs)}
        errorMessage={offsetMs === null ? 'Enter seconds like 2.5, or -2.5 for earlier.' : null}
        keyboardType={SIGNED_DECIMAL_KEYBOARD}
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  steppers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
