import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { useGetAccountQuery } from '../../store/accountApi';
import { ALERT_LIST_NAMES } from '../../types/alerts';
import type { StackScreenProps } from '../../types/routes';
import InboxList from './InboxList';
import ListSelector from './ListSelector';
import RuleList from './RuleList';
import WatchList from './WatchList';

const AlertsScreen: FC<StackScreenProps<'Alerts'>> = ({
  route,
  navigation,
}) => {
  const { t } = useTranslation();
  const { data: account } = useGetAccountQuery();
  const listName =
    ALERT_LIST_NAMES.find(name => name === route.params?.listName) ?? 'rules';

  const handleNewRule = (): void =>
    account?.plan === 'free'
      ? navigation.navigate('Paywall', { reason: 'alerts' })
      : navigation.navigate('NewAlertRule');

  return (
    <Screen
      title={t('home.alerts')}
      footer={
        listName === 'rules' && (
          <Button
            icon="bell-plus-outline"
            label={t('alerts.newRule')}
            onPress={handleNewRule}
          />
        )
      }
    >
      <ListSelector
        names={ALERT_LIST_NAMES}
        value={listName}
        onChange={name => navigation.setParams({ listName: name })}
      />
      {listName === 'rules' && <RuleList account={account} />}
      {listName === 'inbox' && <InboxList />}
      {listName === 'watches' && (
        <WatchList
          onSelect={selection => navigation.navigate('CardDetail', selection)}
        />
      )}
    </Screen>
  );
};

export default AlertsScreen;
