import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import CatalogRow from '../../components/catalog/CatalogRow';
import { getTier } from '../../domain/grading';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import type { ImportRow } from '../../types/imports';

interface MatchedRowProps {
  candidate: ImportRow['candidates'][number];
  values: NonNullable<ImportRow['values']>;
}

const MatchedRow: FC<MatchedRowProps> = ({
  candidate,
  values: { quantity, grading, purchasePriceEur, acquiredAt },
}) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  return (
    <CatalogRow
      {...candidate}
      quantity={quantity}
      tier={grading && getTier(grading)}
      trailing={
        <>
          {purchasePriceEur !== null && (
            <AppText variant="captionStrong" align="right">
              {t('imports.paid', {
                amount: formatter.formatEuros(purchasePriceEur),
              })}
            </AppText>
          )}
          {acquiredAt !== today && (
            <AppText variant="caption" color="textSecondary">
              {formatter.formatDate(acquiredAt)}
            </AppText>
          )}
        </>
      }
    />
  );
};

export default MatchedRow;
