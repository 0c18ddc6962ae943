import type { FC } from 'react';
import { useWindowDimensions } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import AppText from '../AppText';

// In a header's title, at a font scale of 1.
const AVERAGE_CHARACTER_WIDTH = 9.5;

interface LongNameProps {
  name: string;
  /** Includes the back button. */
  headerButtonCount: number;
}

/** Repeats the name that titles a screen, if the header is likely to cut it off. */
const LongName: FC<LongNameProps> = ({ name, headerButtonCount }) => {
  const { width, fontScale } = useWindowDimensions();
  const titleWidth = width - SPACING.lg - headerButtonCount * MIN_TOUCH_SIZE;
  const nameWidth = name.length * AVERAGE_CHARACTER_WIDTH * fontScale;
  return nameWidth > titleWidth ? (
    <AppText variant="bodyStrong">{name}</AppText>
  ) : null;
};

export default LongName;
