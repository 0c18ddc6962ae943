import type { FC } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { type Account, useUpdateAccountMutation } from '../../store/accountApi';
import type { ListRowProps } from '../ListRow';
import SwitchRow from './SwitchRow';

interface AccountSwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  account: Account;
  field:
    'isPrivate' | 'showVaultValue' | 'pushAlertsEnabled' | 'emailAlertsEnabled';
  /** Called after the setting has been switched on and saved. */
  onEnable?(): Promise<unknown>;
}

/** Saves one setting of the account as soon as it is switched. */
const AccountSwitchRow: FC<AccountSwitchRowProps> = ({
  account,
  field,
  onEnable,
  ...rowProps
}) => {
  const [updateAccount, { isLoading, originalArgs }] =
    useUpdateAccountMutation();
  const pendingValue = isLoading ? originalArgs?.[field] : undefined;

  const save = useAsyncAction(async (isEnabled: boolean) => {
    await updateAccount({ [field]: isEnabled }).unwrap();
    if (isEnabled) {
      await onEnable?.();
    }
  });

  return (
    <SwitchRow
      {...rowProps}
      value={pendingValue ?? account[field]}
      onChange={save.run}
    />
  );
};

export default AccountSwitchRow;
