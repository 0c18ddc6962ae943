import { useIsFocused } from '@react-navigation/native';
import { type FC, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useServices } from '../../hooks/useServices';
import type { CameraHandle } from '../../services/Camera';
import { useAppSelector } from '../../store/hooks';
import { selectIsInForeground } from '../../store/rootReducer';
import { selectStackSize } from '../../store/scanStackSlice';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import CaptureControls, { SHUTTER_SIZE } from './CaptureControls';
import CardGuide from './CardGuide';
import { useQueueFrame } from './useQueueFrame';

// In less height than this, the controls move beside the guide so that it stays large enough.
const MIN_STACKED_HEIGHT = 370;

interface ViewfinderProps {
  onPickPhoto(): void;
  onError(error: Error): void;
}

/** The preview, which fills the parent, under the card guide and the controls. */
const Viewfinder: FC<ViewfinderProps> = ({ onPickPhoto, onError }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Preview } = useServices().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const isInForeground = useAppSelector(selectIsInForeground);
  const isActive = useIsFocused() && isInForeground;
  const isStackEmpty = useAppSelector(selectStackSize) === 0;
  // Null until the camera has started.
  const [capabilities, setCapabilities] = useState<{
    hasTorch: boolean;
  } | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isShort, setIsShort] = useState(false);
  const capture = useQueueFrame(async () => cameraRef.current?.captureFrame());

  useEffect(() => {
    if (!isActive) {
      setCapabilities(null);
      setIsTorchOn(false);
    }
  }, [isActive]);

  return (
    <>
      <View style={styles.preview}>
        <Preview
          ref={cameraRef}
          isActive={isActive}
          isTorchOn={isTorchOn}
          onReady={setCapabilities}
          onError={onError}
        />
      </View>
      <View
        onLayout={event =>
          setIsShort(event.nativeEvent.layout.height < MIN_STACKED_HEIGHT)
        }
        style={[styles.overlay, isShort && styles.shortOverlay]}
      >
        <CardGuide />
        <CaptureControls
          isVertical={isShort}
          canCapture={capabilities !== null && !capture.isPending}
          hasTorch={capabilities?.hasTorch ?? false}
          isTorchOn={isTorchOn}
          onCapture={capture.run}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          onPickPhoto={onPickPhoto}
        />
        {isStackEmpty && !isShort && (
          <View style={styles.hint}>
            <AppText variant="caption" align="center">
              {t('scan.guideHint')}
            </AppText>
          </View>
        )}
      </View>
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  // It also fills the space behind the result panel's rounded corners.
  preview: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: -RADIUS.sheet,
  },
  overlay: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    paddingHorizontal: 56,
    pointerEvents: 'box-none',
  },
  shortOverlay: {
    flexDirection: 'row',
    paddingLeft: SHUTTER_SIZE + 2 * SPACING.md,
    paddingRight: SPACING.md,
  },
  hint: {
    marginHorizontal: -SPACING.xxl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.scrim,
  },
}));

export default Viewfinder;
