import { type FC, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { CARD_ASPECT_RATIO, createThemedStyles, RADIUS } from '../../theme';

/** The largest card outline that fits the free space. */
const CardGuide: FC = () => {
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setWidth(Math.min(layout.width, layout.height * CARD_ASPECT_RATIO));

  return (
    <View onLayout={handleLayout} style={styles.space}>
      <View testID="card-guide" style={[styles.outline, { width }]} />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  space: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  outline: {
    aspectRatio: CARD_ASPECT_RATIO,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: RADIUS.sheet,
  },
}));

export default CardGuide;
