import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayText } from '@/components/playback/OverlayText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors, radii, spacing } from '@/constants/theme';

interface CameraPillProps {
  icon: IconName;
  text: string;
  color?: string;
  /** A button at the trailing edge. */
  children?: ReactNode;
}

/** A message over the camera picture. Taps pass through it to the skater behind. */
export function CameraPill({ icon, text, color = colors.text, children }: CameraPillProps): ReactElement {
  return (
    <View pointerEvents="box-none" style={styles.row}>
      <View pointerEvents="none" style={styles.pill}>
        <Icon name={icon} size={18} color={color} />
        <OverlayText numberOfLines={undefined} style={styles.text}>
          {text}
        </OverlayText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.overlayPanel,
  },
  text: { flexShrink: 1 },
});
