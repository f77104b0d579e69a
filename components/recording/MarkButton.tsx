import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayText } from '@/components/playback/OverlayText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { MARK_DURATION_MS } from '@/lib/recording/clipTimeline';

const SIZE = 76;
const BADGE_SIZE = 26;

export function MarkButton({ markCount, onPress }: { markCount: number; onPress: () => void }): ReactElement {
  return (
    <Touchable
      accessibilityLabel={markCount > 0 ? `Mark, ${markCount} so far` : 'Mark'}
      accessibilityHint={`Keeps the last ${MARK_DURATION_MS / 1000} seconds as a segment`}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="star" size={26} color={colors.textInverse} />
      <OverlayText color={colors.textInverse}>Mark</OverlayText>
      {markCount > 0 && (
        <View style={styles.badge}>
          <OverlayText>{markCount}</OverlayText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.overlayPill,
    backgroundColor: colors.plus,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.plus,
    backgroundColor: colors.background,
  },
});
