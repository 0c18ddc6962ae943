import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../types/api';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import MoverRow from './MoverRow';

const DIRECTIONS = ['up', 'down'] as const;

interface MoverGroupsProps {
  movers: Schemas['MoversDto'];
  dayCount: number;
}

/** The items that moved the vault's value up, and those that moved it down. */
const MoverGroups: FC<MoverGroupsProps> = ({ movers, dayCount }) => {
  const { t } = useTranslation();
  const directions = DIRECTIONS.filter(name => movers[name].length > 0);
  if (directions.length === 0) {
    return (
      <RowGroup title={t('vault.movers.title', { dayCount })}>
        <ListRow
          icon="swap-vertical"
          title={t('vault.movers.none')}
          subtitle={t('vault.movers.noneHint', { dayCount })}
        />
      </RowGroup>
    );
  }
  return directions.map(direction => (
    <RowGroup
      key={direction}
      title={t(`vault.movers.${direction}`, { dayCount })}
    >
      {movers[direction].map(mover => (
        <MoverRow key={mover.item.id} mover={mover} />
      ))}
    </RowGroup>
  ));
};

export default MoverGroups;
