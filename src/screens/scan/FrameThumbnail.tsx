import { type FC, useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { CARD_ASPECT_RATIO, createThemedStyles, RADIUS } from '../../theme';

interface FrameThumbnailProps {
  entryId: string;
  width: number;
}

/** The photo of a stack entry. */
const FrameThumbnail: FC<FrameThumbnailProps> = ({ entryId, width }) => {
  const styles = useStyles();
  const { imageStore } = useServices();
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    imageStore.load(entryId).then(
      frame => setUri(frame?.uri),
      () => setUri(undefined),
    );
  }, [entryId, imageStore]);

  return (
    <View aria-hidden style={[styles.frame, { width }]}>
      {uri ? (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  frame: {
    aspectRatio: CARD_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));

export default FrameThumbnail;
