import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import OptionSheet from '../../components/forms/OptionSheet';
import ListRow from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import {
  useListTimezonesQuery,
  useUpdateAccountMutation,
} from '../../store/accountApi';

function formatTimezone(timezone: string): string {
  return timezone.replace(/_/g, ' ');
}

interface TimezoneRowProps {
  currentTimezone: string;
}

const TimezoneRow: FC<TimezoneRowProps> = ({ currentTimezone }) => {
  const { t } = useTranslation();
  const deviceTimezone = useServices().device.getTimezone();
  const [isOpen, setIsOpen] = useState(false);
  const [updateAccount] = useUpdateAccountMutation();
  const allTimezones = useListTimezonesQuery().data?.items ?? [];
  const save = useAsyncAction((timezone: string) =>
    updateAccount({ timezone }).unwrap(),
  );

  const sortedTimezones = new Set([
    currentTimezone,
    deviceTimezone,
    ...allTimezones.filter(timezone => timezone.startsWith('Europe/')),
    ...allTimezones,
  ]);

  return (
    <>
      <ListRow
        icon="map-clock-outline"
        title={t('settings.timezone')}
        subtitle={formatTimezone(currentTimezone)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={t('settings.timezone')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        options={[...sortedTimezones].map(timezone => ({
          value: timezone,
          label: formatTimezone(timezone),
          detail:
            timezone === deviceTimezone
              ? t('settings.deviceTimezone')
              : undefined,
        }))}
        value={currentTimezone}
        onChange={save.run}
      />
    </>
  );
};

export default TimezoneRow;
