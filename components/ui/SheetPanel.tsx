import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const SWIPE_ACTIVATION_DISTANCE = 10;
const SWIPE_CLOSE_DISTANCE = 60;

interface SheetPanelProps {
  title: string;
  /** The panel returns to its position, because the sheet may ask a question instead of closing. */
  onRequestClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The surface of a `Sheet`, with a header that can be swiped down. */
export function SheetPanel({ title, onRequestClose, style, children }: SheetPanelProps): ReactElement {
  const offsetY = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  const swipe = Gesture.Pan()
    .withTestId('sheet-swipe')
    .runOnJS(true)
    .activeOffsetY(SWIPE_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isCompleted) => {
      offsetY.set(withTiming(0));
      if (isCompleted && translationY > SWIPE_CLOSE_DISTANCE) onRequestClose();
    });

  return (
    <Animated.View onAccessibilityEscape={onRequestClose} style={[styles.panel, style, offsetStyle]}>
      <GestureDetector gesture={swipe}>
        <View>
          <View style={styles.handle} />
          <View style={styles.header}>
            <AppText variant="heading" role="heading" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              variant="plain"
              color={colors.textSecondary}
              accessibilityLabel="Close"
              onPress={onRequestClose}
            />
          </View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  title: { flex: 1, paddingVertical: spacing.sm },
});
