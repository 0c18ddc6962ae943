import { useNavigationState } from '@react-navigation/native';
import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStackNavigation } from '../hooks/useStackNavigation';
import { createThemedStyles, SPACING } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

export function useIsTabScreen(): boolean {
  return useNavigationState(state => state.type === 'tab');
}

export interface ScreenHeaderProps {
  title: string;
  /** IconButtons at the trailing edge. */
  actions?: ReactNode;
}

const ScreenHeader: FC<ScreenHeaderProps> = ({ title, actions }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const isTabScreen = useIsTabScreen();
  const { top: paddingTop } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop }]}>
      <View style={styles.bar}>
        {!isTabScreen && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <AppText
          role="heading"
          variant={isTabScreen ? 'headline' : 'title'}
          numberOfLines={1}
          style={[styles.title, isTabScreen && styles.tabTitle]}
        >
          {title}
        </AppText>
        {actions}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, marginHorizontal: SPACING.xs },
  tabTitle: { marginLeft: SPACING.md },
}));

export default ScreenHeader;
