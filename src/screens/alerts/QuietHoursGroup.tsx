import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SwitchRow from '../../components/forms/SwitchRow';
import RowGroup from '../../components/RowGroup';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToast } from '../../hooks/useToast';
import { type Account, useUpdateAccountMutation } from '../../store/accountApi';
import { SPACING } from '../../theme';
import TimeField from './TimeField';

type QuietHours = Pick<Account, 'quietStart' | 'quietEnd'>;

const DEFAULT_QUIET_HOURS: QuietHours = {
  quietStart: '22:00',
  quietEnd: '07:00',
};
const NO_QUIET_HOURS: QuietHours = { quietStart: null, quietEnd: null };

interface QuietHoursGroupProps {
  account: Account;
}

const QuietHoursGroup: FC<QuietHoursGroupProps> = ({ account }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateAccount, { isLoading, originalArgs }] =
    useUpdateAccountMutation();
  const { quietStart, quietEnd } =
    isLoading && originalArgs ? originalArgs : account;

  const save = useAsyncAction(async (hours: QuietHours) => {
    if (hours.quietStart !== null && hours.quietStart === hours.quietEnd) {
      showToast({ message: t('alerts.quietHours.equalTimes') });
    } else {
      await updateAccount(hours).unwrap();
    }
  });

  return (
    <RowGroup>
      <SwitchRow
        icon="weather-night"
        title={t('alerts.quietHours.title')}
        subtitle={t('alerts.quietHours.hint', { timezone: account.timezone })}
        value={Boolean(quietStart)}
        onChange={isOn => save.run(isOn ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS)}
      />
      {quietStart && quietEnd ? (
        <View style={styles.times}>
          <TimeField
            label={t('alerts.quietHours.start')}
            value={quietStart}
            onChange={time => save.run({ quietStart: time, quietEnd })}
          />
          <TimeField
            label={t('alerts.quietHours.end')}
            value={quietEnd}
            onChange={time => save.run({ quietStart, quietEnd: time })}
          />
        </View>
      ) : null}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});

export default QuietHoursGroup;
