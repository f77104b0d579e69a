import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useSelectedSkater } from '@/hooks/skaters/useSelectedSkater';

import { SkaterAvatar } from './SkaterAvatar';
import { SkaterSwitcherSheet } from './SkaterSwitcherSheet';

export function SkaterSwitcherButton(): ReactElement {
  const { name } = useSelectedSkater();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel={`Skater: ${name}`}
        accessibilityHint="Switches the skater"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <SkaterAvatar name={name} size={32} />
        <AppText variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-down" size={16} color={colors.textSecondary} />
      </Touchable>
      <SkaterSwitcherSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    maxWidth: 210,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  name: { flexShrink: 1 },
});
