import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useBottomInset } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';

export const ADD_BUTTON_SIZE = 64;

export function AddButton({ onPress }: { onPress: () => void }): ReactElement {
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Touchable
      accessibilityLabel="Add"
      accessibilityHint="Record or import"
      onPress={onPress}
      style={[styles.button, { bottom }]}
    >
      <Icon name="add" size={34} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.action,
    boxShadow: `0 6px 20px ${colors.backdrop}`,
  },
});
