import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import type { ImportResult } from '../../types/imports';

type SkippedRowProps = Pick<
  ImportResult['errors'][number],
  'row' | 'code' | 'value'
>;

const SkippedRow: FC<SkippedRowProps> = ({ row, code, value }) => {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('imports.rowTitle', { row, text: value || '–' })}
      subtitle={t(`imports.reasons.${code}`)}
    />
  );
};

export default SkippedRow;
