import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTier } from '../../i18n/catalogLabels';
import Badge from '../Badge';

interface TierBadgeProps {
  tier: string;
}

const TierBadge: FC<TierBadgeProps> = ({ tier }) => {
  const { t } = useTranslation();
  const isGraded = tier !== 'sealed' && !tier.startsWith('raw_');
  return (
    <Badge label={formatTier(t, tier)} tone={isGraded ? 'strong' : 'neutral'} />
  );
};

export default TierBadge;
