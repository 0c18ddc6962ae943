import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { createThemedStyles, SPACING } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Surface from './Surface';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

const ConfirmDialog: FC<ConfirmDialogProps> = ({
  isVisible,
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onCancel,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <View style={styles.scrim}>
        <Surface style={styles.dialog}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <ScrollView alwaysBounceVertical={false} style={styles.message}>
            <AppText color="textSecondary">{message}</AppText>
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          <Button
            label={t('common.cancel')}
            variant="text"
            onPress={onCancel}
          />
        </Surface>
      </View>
    </Modal>
  );
};

const useStyles = createThemedStyles(colors => ({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    maxHeight: '90%',
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  message: { flexGrow: 0, marginBottom: SPACING.md },
}));

export default ConfirmDialog;
