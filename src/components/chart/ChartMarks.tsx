import { symbol, symbolCircle, symbolDiamond2 } from 'd3-shape';
import type { FC } from 'react';
import { Path } from 'react-native-svg';
import { useColors } from '../../theme';
import type { ChartGeometry } from './chartGeometry';

const MAX_SYMBOL_COUNT = 24;
const TICK_HEIGHT = 5;
const SYMBOL_PATHS = {
  added: symbol(symbolCircle, 44)() ?? '',
  removed: symbol(symbolDiamond2, 64)() ?? '',
};

interface ChartMarksProps {
  marks: ChartGeometry['marks'];
  baselineY: number;
}

/** Marks days on the value line, or along the baseline if so many symbols would hide the line. */
const ChartMarks: FC<ChartMarksProps> = ({ marks, baselineY }) => {
  const colors = useColors();
  if (marks.length > MAX_SYMBOL_COUNT) {
    return (
      <Path
        d={marks.map(({ x }) => `M${x},${baselineY}v${-TICK_HEIGHT}`).join('')}
        stroke={colors.primary}
        strokeOpacity={0.5}
      />
    );
  }
  return marks.map(({ pointIndex, x, y, mark }) => (
    <Path
      key={pointIndex}
      d={SYMBOL_PATHS[mark]}
      transform={`translate(${x} ${y})`}
      fill={colors.surface}
      stroke={mark === 'added' ? colors.primary : colors.text}
      strokeWidth={1.75}
    />
  ));
};

export default ChartMarks;
