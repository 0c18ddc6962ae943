import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import ChangeText from '../../components/ChangeText';
import EmptyState from '../../components/states/EmptyState';
import { getTargetSelection } from '../../domain/alertTargets';
import { useFormatter } from '../../hooks/useFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatAlertMove } from '../../i18n/alertNotifications';
import { useListAlertsInfiniteQuery } from '../../store/alertsApi';
import TargetList from './TargetList';
import TargetRow from './TargetRow';

const InboxList: FC = () => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const query = useListAlertsInfiniteQuery();
  return (
    <TargetList
      query={query}
      emptyState={
        <EmptyState
          icon="bell-sleep-outline"
          title={t('alerts.empty.inbox')}
          message={t('alerts.empty.inboxHint')}
        />
      }
      renderRow={alert => (
        <TargetRow
          target={alert}
          trailing={
            <ChangeText percent={alert.changePercent} variant="bodyStrong" />
          }
          note={{
            icon: alert.changePercent > 0 ? 'trending-up' : 'trending-down',
            color: 'textSecondary',
            text: formatAlertMove(formatter, alert),
          }}
          onPress={() =>
            navigation.navigate('CardDetail', getTargetSelection(alert))
          }
        />
      )}
    />
  );
};

export default InboxList;
