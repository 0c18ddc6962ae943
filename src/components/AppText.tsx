import type { FC } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  type ColorName,
  type TextVariant,
  TYPOGRAPHY,
  useColors,
} from '../theme';

const MAX_FONT_SCALE = 2;
const MAX_DISPLAY_FONT_SCALE = 1.3;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const AppText: FC<AppTextProps> = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) => {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={
        variant === 'display' ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
