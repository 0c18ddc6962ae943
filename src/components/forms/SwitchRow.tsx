import type { FC } from 'react';
import { Switch } from 'react-native';
import { BRAND_COLORS, useColors } from '../../theme';
import ListRow, { type ListRowProps } from '../ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

const SwitchRow: FC<SwitchRowProps> = ({
  value,
  onChange,
  isDisabled,
  ...rowProps
}) => {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.chart }}
          thumbColor={BRAND_COLORS.foreground}
        />
      }
    />
  );
};

export default SwitchRow;
