import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { BRAND_COLORS, PULL_COLORS, PULL_IMAGE_SIZE } from '../../theme';

const CENTER = { x: PULL_IMAGE_SIZE.width / 2, y: 160 };
const RAY_COUNT = 14;
const RAY_LENGTH = 300;
const SPARKLE_PATH = 'M0-1Q.15-.15 1 0Q.15.15 0 1Q-.15.15-1 0Q-.15-.15 0-1z';
const SPARKLES = [
  { x: 38, y: 84, radius: 11 },
  { x: 20, y: 118, radius: 5 },
  { x: 44, y: 244, radius: 6 },
  { x: 276, y: 66, radius: 6 },
  { x: 286, y: 216, radius: 12 },
  { x: 266, y: 254, radius: 5 },
];

function getRayCorner(rayPosition: number): string {
  const angle = (2 * Math.PI * rayPosition) / RAY_COUNT;
  return `${CENTER.x + RAY_LENGTH * Math.cos(angle)} ${CENTER.y + RAY_LENGTH * Math.sin(angle)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) =>
    `M${CENTER.x} ${CENTER.y}L${getRayCorner(index)}L${getRayCorner(index + 0.45)}z`,
).join('');

const PullBackdrop: FC = () => (
  <View style={StyleSheet.absoluteFill}>
    <Svg {...PULL_IMAGE_SIZE}>
      <Defs>
        <LinearGradient id="pullBackground" x1="0" y1="0" x2="0.3" y2="1">
          <Stop offset="0" stopColor={PULL_COLORS.backgroundTop} />
          <Stop offset="1" stopColor={PULL_COLORS.backgroundBottom} />
        </LinearGradient>
        <RadialGradient
          id="pullGlow"
          gradientUnits="userSpaceOnUse"
          cx={CENTER.x}
          cy={CENTER.y}
          r={200}
        >
          <Stop offset="0.2" stopColor={PULL_COLORS.glowInner} />
          <Stop
            offset="0.6"
            stopColor={PULL_COLORS.glowOuter}
            stopOpacity={0.45}
          />
          <Stop offset="1" stopColor={PULL_COLORS.glowOuter} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect {...PULL_IMAGE_SIZE} fill="url(#pullBackground)" />
      <Rect {...PULL_IMAGE_SIZE} fill="url(#pullGlow)" opacity={0.7} />
      <Path d={RAYS_PATH} fill="url(#pullGlow)" opacity={0.5} />
      {SPARKLES.map(({ x, y, radius }) => (
        <Path
          key={y}
          d={SPARKLE_PATH}
          transform={`translate(${x} ${y}) scale(${radius})`}
          fill={BRAND_COLORS.accent}
        />
      ))}
    </Svg>
  </View>
);

export default PullBackdrop;
