import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The name that screen readers announce. */
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

const IconButton: FC<IconButtonProps> = ({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}) => (
  <Touchable
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={styles.button}
  >
    <Icon name={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

export default IconButton;
