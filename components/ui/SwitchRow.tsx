import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { colors } from '@/constants/theme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          hitSlop={12}
          thumbColor={colors.text}
          trackColor={{ false: colors.borderStrong, true: colors.accent }}
        />
      }
    />
  );
}
