import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';

export const SHUTTER_SIZE = 68;

interface CaptureControlsProps {
  isVertical: boolean;
  canCapture: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  onCapture(): void;
  onToggleTorch(): void;
  onPickPhoto(): void;
}

const CaptureControls: FC<CaptureControlsProps> = ({
  isVertical,
  canCapture,
  hasTorch,
  isTorchOn,
  onCapture,
  onToggleTorch,
  onPickPhoto,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={isVertical ? styles.column : styles.row}>
      <Touchable
        role="switch"
        aria-label={t('scan.torch')}
        aria-checked={isTorchOn}
        disabled={!hasTorch}
        onPress={() => onToggleTorch()}
        style={styles.sideButton}
      >
        <Icon
          name={isTorchOn ? 'flash' : 'flash-off'}
          color={isTorchOn ? 'warning' : 'text'}
        />
      </Touchable>
      <Touchable
        aria-label={t('scan.capture')}
        disabled={!canCapture}
        onPress={() => onCapture()}
        style={styles.shutter}
      >
        <View style={styles.shutterCore} />
      </Touchable>
      <Touchable
        aria-label={t('scan.pickPhoto')}
        onPress={() => onPickPhoto()}
        style={styles.sideButton}
      >
        <Icon name="image-outline" color="text" />
      </Touchable>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 44 },
  column: { alignItems: 'center', gap: SPACING.lg },
  sideButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
  shutterCore: {
    flex: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));

export default CaptureControls;
