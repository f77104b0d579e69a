import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes } from '@/constants/theme';

import { OverlayText } from './OverlayText';

/** The buttons have a fixed size, in which a larger caption would be cut off. */
const MAX_CAPTION_FONT_SCALE = 1.1;

interface OverlayButtonProps {
  accessibilityLabel: string;
  icon?: IconName;
  /** Shown under the icon, or alone. */
  caption?: string;
  /** Given for a toggle or an option. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function OverlayButton({
  icon,
  caption,
  isSelected,
  onPress,
  style,
  ...props
}: OverlayButtonProps): ReactElement {
  const color = isSelected ? colors.accent : colors.text;
  return (
    <Touchable
      {...props}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.button, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={caption ? 20 : 24} color={color} />}
      {caption !== undefined && (
        <OverlayText color={color} maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE} style={icon && styles.smallCaption}>
          {caption}
        </OverlayText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTargetOverVideo,
    height: sizes.touchTargetOverVideo,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.overlayPill,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.overlayPanel },
  smallCaption: { fontSize: 11 },
});
