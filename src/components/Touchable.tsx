import type { FC } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a minimum touch size, and pressed and disabled feedback. */
const Touchable: FC<TouchableProps> = ({
  style,
  disabled,
  ...pressableProps
}) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
