import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../../constants';
import { ListRow, type SummaryProps } from '../display/ListRow';

export interface SwitchRowProps extends Pick<SummaryProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...summary
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...summary}
      action={
        <Switch
          accessibilityLabel={summary.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.borderStrong, true: colors.brand }}
          thumbColor={colors.paper}
        />
      }
    />
  );
}
