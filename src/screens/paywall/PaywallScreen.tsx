import type { FC } from 'react';
import type { StackScreenProps } from '../../types/routes';
import Paywall from './Paywall';

const PaywallScreen: FC<StackScreenProps<'Paywall'>> = ({
  route,
  navigation,
}) => {
  const handleUpgrade = (): void => {
    // The user can leave while the store is still confirming the purchase.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return <Paywall reason={route.params?.reason} onUpgrade={handleUpgrade} />;
};

export default PaywallScreen;
