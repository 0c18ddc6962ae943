import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import AccountSwitchRow from '../../components/forms/AccountSwitchRow';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import QueryView from '../../components/states/QueryView';
import { useServices } from '../../hooks/useServices';
import { useGetAccountQuery } from '../../store/accountApi';
import type { StackScreenProps } from '../../types/routes';
import DeleteAccountRow from './DeleteAccountRow';
import ExportRow from './ExportRow';
import SignOutRow from './SignOutRow';
import TimezoneRow from './TimezoneRow';

const SettingsScreen: FC<StackScreenProps<'Settings'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const { push } = useServices();
  const accountQuery = useGetAccountQuery();
  return (
    <Screen title={t('settings.title')}>
      <QueryView query={accountQuery}>
        {account => (
          <ScrollContent>
            <RowGroup title={t('settings.groups.account')}>
              <ListRow
                icon="at"
                title={t('auth.email')}
                subtitle={account.email}
              />
              <ListRow
                icon="star-four-points-outline"
                title={t('settings.plan')}
                subtitle={t(`settings.plans.${account.plan}`)}
                onPress={() => navigation.navigate('Paywall')}
              />
              <ListRow
                icon="cancel"
                title={t('profile.lists.blocks.title')}
                onPress={() =>
                  navigation.navigate('CollectorList', { listName: 'blocks' })
                }
              />
              <SignOutRow />
            </RowGroup>
            <RowGroup
              title={t('settings.groups.region')}
              footnote={t('settings.timezoneHint')}
            >
              <ListRow
                icon="currency-eur"
                title={t('settings.currency')}
                subtitle={t('settings.currencyValue')}
              />
              <TimezoneRow currentTimezone={account.timezone} />
            </RowGroup>
            <RowGroup title={t('settings.groups.notifications')}>
              <AccountSwitchRow
                account={account}
                field="pushAlertsEnabled"
                icon="cellphone-message"
                title={t('settings.pushAlerts')}
                onEnable={() => push.requestPermission()}
              />
              <AccountSwitchRow
                account={account}
                field="emailAlertsEnabled"
                icon="email-outline"
                title={t('settings.emailAlerts')}
              />
              <ListRow
                icon="bell-outline"
                title={t('settings.alertRules')}
                onPress={() => navigation.navigate('Alerts')}
              />
            </RowGroup>
            <RowGroup title={t('settings.groups.data')}>
              <ExportRow />
              <DeleteAccountRow />
            </RowGroup>
            <AppText variant="footnote" color="textSecondary">
              {t('catalog.disclaimer')}
            </AppText>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default SettingsScreen;
