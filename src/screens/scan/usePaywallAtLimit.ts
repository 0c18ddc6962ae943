import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useGetAccountQuery } from '../../store/accountApi';

/**
 * Opens the Paywall when the Scan tab is selected with no scan left. It watches the tab and not
 * the focus, so that going back from the Paywall does not open it again.
 */
export function usePaywallAtLimit(): void {
  const navigation = useStackNavigation();
  const { refetch } = useGetAccountQuery();
  const isTabSelected = useNavigationState(
    state => state.routes[state.index].name === 'Scan',
  );

  useEffect(() => {
    if (isTabSelected) {
      void refetch().then(({ isSuccess, data: account }) => {
        if (
          isSuccess &&
          account.remainingScans === 0 &&
          navigation.isFocused()
        ) {
          navigation.navigate('Paywall', { reason: 'scans' });
        }
      });
    }
  }, [isTabSelected, navigation, refetch]);
}
