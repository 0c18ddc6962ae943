import type { ComponentProps, FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/states/EmptyState';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectStackSize } from '../../store/scanStackSlice';

/** Takes the camera's place, says why, and offers the manual search after its own buttons. */
const CameraNotice: FC<ComponentProps<typeof EmptyState>> = ({
  icon,
  children,
  ...textProps
}) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  // The result panel leaves no room for the icon.
  const isPanelOpen = useAppSelector(selectStackSize) > 0;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState icon={isPanelOpen ? undefined : icon} {...textProps}>
        {children}
        <Button
          label={t('scan.searchByName')}
          variant="text"
          onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
        />
      </EmptyState>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

export default CameraNotice;
