import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import SelectChip from '../../components/forms/SelectChip';
import {
  CONDITIONS,
  getTier,
  GRADERS,
  GRADES_BY_GRADER,
} from '../../domain/grading';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatTier } from '../../i18n/catalogLabels';
import { useAppDispatch } from '../../store/hooks';
import { correctEntry } from '../../store/scanStackThunks';
import type { ScannedCard } from '../../types/scan';
import { formatTierName } from '../card/tierLabels';

const CARD_TIERS = [
  ...CONDITIONS.map(condition => getTier({ condition })),
  ...GRADERS.flatMap(grader =>
    GRADES_BY_GRADER[grader].map(grade => getTier({ grader, grade })),
  ),
];

interface TierChipProps {
  entryId: string;
  card: ScannedCard;
}

/** Changes the condition or grade of an entry's card. */
const TierChip: FC<TierChipProps> = ({ entryId, card }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { refId, finish } = card;
  const changeTier = useAsyncAction((tier: string) =>
    dispatch(correctEntry(entryId, { refId, finish, tier })),
  );
  return (
    <SelectChip
      label={t('card.tier')}
      options={CARD_TIERS.map(value => ({
        value,
        label: formatTierName(t, value),
      }))}
      value={card.tier}
      valueLabel={formatTier(t, card.tier)}
      onChange={changeTier.run}
    />
  );
};

export default TierChip;
