import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { FC } from 'react';
import { type ColorName, useColors } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text next to it carries the accessible name. */
const Icon: FC<IconProps> = ({ name, size = 24, color = 'textSecondary' }) => {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
};

export default Icon;
