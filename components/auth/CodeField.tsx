import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { colors, radii, sizes, typography } from '@/constants/theme';
import { SIGN_IN_CODE_LENGTH } from '@/domain/limits';

/** Accepts spaces and separators, as in a pasted code, and the full-width digits of East Asian keyboards. */
function extractCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

interface CodeFieldProps {
  code: string;
  onChange: (code: string) => void;
}

/**
 * One text field over OtpInput's boxes. OtpInput's own field ignores a paste that contains a space, TalkBack skips it,
 * and screen readers stop at each of its unlabelled boxes.
 */
export function CodeField({ code, onChange }: CodeFieldProps): ReactElement {
  const digitBoxes = useRef<OtpInputRef>(null);
  useEffect(() => digitBoxes.current?.setValue(code), [code]);

  return (
    <View>
      <View aria-hidden pointerEvents="none">
        <OtpInput
          ref={digitBoxes}
          numberOfDigits={SIGN_IN_CODE_LENGTH}
          focusColor={colors.accent}
          hideStick
          textInputProps={{ autoFocus: false, editable: false }}
          textProps={{ maxFontSizeMultiplier: 1.4 }}
          theme={{ pinCodeContainerStyle: styles.digitBox, pinCodeTextStyle: styles.digit }}
        />
      </View>
      <TextInput
        accessibilityLabel="Sign-in code"
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        autoFocus
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  digitBox: {
    width: '15%',
    height: sizes.touchTargetOverVideo,
    borderRadius: radii.row,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  digit: { ...typography.title, color: colors.text },
  // At an opacity of 0, iOS delivers no touch to a view and TalkBack skips it.
  input: { opacity: 0.02, color: colors.transparent },
});
