import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AccountSwitchRow from '../../components/forms/AccountSwitchRow';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Account } from '../../store/accountApi';
import { SPACING } from '../../theme';

interface PrivacyRowsProps {
  account: Account;
  requestCount: number;
}

const PrivacyRows: FC<PrivacyRowsProps> = ({ account, requestCount }) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const audience = account.isPrivate ? 'private' : 'public';
  return (
    <View style={styles.group}>
      <RowGroup footnote={t(`profile.privacy.audience.${audience}`)}>
        <ListRow
          icon="account-clock-outline"
          title={t('profile.lists.follow-requests.title')}
          subtitle={
            requestCount > 0
              ? t('feed.requests', { count: requestCount })
              : undefined
          }
          onPress={() =>
            navigation.navigate('CollectorList', {
              listName: 'follow-requests',
            })
          }
        />
        <AccountSwitchRow
          account={account}
          field="isPrivate"
          icon="lock-outline"
          title={t('profile.privacy.isPrivate')}
        />
        <AccountSwitchRow
          account={account}
          field="showVaultValue"
          icon="eye-outline"
          title={t('profile.privacy.showVaultValue')}
        />
      </RowGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  group: { marginBottom: SPACING.lg },
});

export default PrivacyRows;
