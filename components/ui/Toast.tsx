import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { hideToast, useCurrentToast, useToastOutlet } from '@/hooks/useToast';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BRIEF_DURATION_MS = 3000;
const EXTENDED_DURATION_MS = 8000;
/** Keeps the toast above the tab bar, the Log's add button and the shutter. A low window uses a quarter of its height. */
const MAX_BOTTOM_OFFSET = 148;

/** Renders the toasts that are requested while this is the topmost outlet. A modal covers the outlets below it. */
export function ToastOutlet({ position }: { position: { top: number } | { bottom: number } }): ReactNode {
  const toast = useToastOutlet();
  if (!toast) return null;
  const { message, action, isError } = toast;
  return (
    <View pointerEvents="box-none" style={[styles.outlet, position]}>
      <View pointerEvents={action ? 'auto' : 'none'} style={styles.toast}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={isError ? colors.danger : colors.success} />
        <AppText variant="secondaryStrong" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="bodyStrong" color={colors.accent}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Announces each toast, hides it after its duration, and is the app's outlet. Mount it once, above the navigator. */
export function ToastHost(): ReactElement {
  const toast = useCurrentToast();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action || toast.isError ? EXTENDED_DURATION_MS : BRIEF_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return <ToastOutlet position={{ bottom: insets.bottom + Math.min(MAX_BOTTOM_OFFSET, height / 4) }} />;
}

const styles = StyleSheet.create({
  outlet: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center' },
  toast: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 24px ${colors.backdrop}`,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
  },
});
