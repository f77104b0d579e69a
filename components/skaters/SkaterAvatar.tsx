import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii } from '@/constants/theme';

interface SkaterAvatarProps {
  name: string;
  size: number;
  isSelected?: boolean;
}

export function SkaterAvatar({ name, size, isSelected = true }: SkaterAvatarProps): ReactElement {
  const [initial = ''] = Array.from(name);
  return (
    <View aria-hidden style={[styles.avatar, isSelected && styles.selected, { width: size, height: size }]}>
      <AppText variant="bodyStrong" color={isSelected ? colors.textInverse : colors.text} allowFontScaling={false}>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceStrong,
  },
  selected: { backgroundColor: colors.accent },
});
