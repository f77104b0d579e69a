import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';

interface CommentButtonProps {
  comment: string;
  numberOfLines?: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Shows a segment's comment, or offers to add one. */
export function CommentButton({ comment, numberOfLines, onPress, style }: CommentButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={comment === '' ? 'Add a comment' : `Comment: ${comment}`}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name="chatbubble-outline" size={16} color={colors.textMuted} />
      <AppText
        color={comment === '' ? colors.textMuted : colors.text}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {comment || 'Add a comment'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
