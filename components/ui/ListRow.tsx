import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon, for example with a thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It must not contain a control if the row is pressable. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color={colors.textMuted} />,
  isDestructive = false,
  isDisabled,
}: ListRowProps): ReactElement {
  const titleColor = isDestructive ? colors.danger : colors.text;
  const content = (
    <>
      {leading}
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} color={titleColor} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color={colors.textMuted}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={title}
      aria-valuetext={subtitle}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** A card of rows with separators. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, rowIndex) => (
        <Fragment key={typeof row === 'object' && 'key' in row ? row.key : rowIndex}>
          {rowIndex > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flex: 1, gap: 2 },
  group: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  separator: { height: StyleSheet.hairlineWidth, marginLeft: 14, backgroundColor: colors.border },
});
