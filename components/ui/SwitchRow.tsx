import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { colors } from '@/constants/theme';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because the switch alone is too small for a gloved finger. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactElement {
  const indicator = (
    <View aria-hidden pointerEvents="none">
      <Switch value={value} thumbColor={colors.text} trackColor={{ false: colors.borderStrong, true: colors.accent }} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}
