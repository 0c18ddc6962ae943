import type { FC } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { BRAND_COLORS } from '../theme';

interface LogoProps {
  size: number;
}

/** Two fanned cards with a rising line and a sparkle, for use on the brand gradient. */
const Logo: FC<LogoProps> = ({ size }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
    <Rect
      x={20}
      y={18}
      width={46}
      height={64}
      rx={7}
      fill={BRAND_COLORS.foreground}
      opacity={0.4}
      transform="rotate(-14 43 50)"
    />
    <Rect
      x={32}
      y={18}
      width={46}
      height={64}
      rx={7}
      fill={BRAND_COLORS.foreground}
      transform="rotate(7 55 50)"
    />
    <Path
      d="M39 64l10-13 8 7 13-19"
      fill="none"
      stroke={BRAND_COLORS.gradient[1]}
      strokeWidth={5.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
    <Path
      d="M80 5q2 13 15 15q-13 2-15 15q-2-13-15-15q13-2 15-15z"
      fill={BRAND_COLORS.accent}
    />
  </Svg>
);

export default Logo;
