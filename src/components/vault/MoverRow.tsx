import type { FC } from 'react';
import { getItemSelection } from '../../domain/itemSelection';
import { useFormatter } from '../../hooks/useFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { markEstimate } from '../../i18n/priceLabels';
import type { Schemas } from '../../types/api';
import AppText from '../AppText';
import CatalogRow from '../catalog/CatalogRow';
import ChangeText from '../ChangeText';

interface MoverRowProps {
  mover: Schemas['MoverDto'];
}

const MoverRow: FC<MoverRowProps> = ({ mover }) => {
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const { item, changeEur, changePercent } = mover;
  return (
    <CatalogRow
      entry={item.entry}
      finish={item.finish}
      tier={item.tier}
      quantity={item.quantity}
      onPress={() => navigation.navigate('CardDetail', getItemSelection(item))}
      trailing={
        <>
          <AppText variant="bodyStrong">
            {markEstimate(
              formatter.formatSignedEuros(changeEur),
              item.isEstimated,
            )}
          </AppText>
          <ChangeText percent={changePercent} variant="footnote" />
        </>
      }
    />
  );
};

export default MoverRow;
