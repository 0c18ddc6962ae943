import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import SelectChip from '../../components/forms/SelectChip';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import type { ImportMapping, ImportPreview } from '../../types/imports';

interface ColumnMappingListProps {
  preview: ImportPreview;
  onChange(mapping: ImportMapping): void;
}

const ColumnMappingList: FC<ColumnMappingListProps> = ({
  preview: { columns, mapping },
  onChange,
}) => {
  const { t } = useTranslation();
  const fieldLabels: Record<keyof ImportMapping, string> = t('imports.fields', {
    returnObjects: true,
  });
  const options = [
    { value: '', label: t('imports.ignoreColumn') },
    ...Object.entries(fieldLabels).map(([value, label]) => ({ value, label })),
  ];
  const mappingEntries = Object.entries(mapping);

  const handleChange = (column: number, field: string): void => {
    const otherColumns = Object.fromEntries(
      mappingEntries.filter(([, mappedColumn]) => mappedColumn !== column),
    );
    onChange(field ? { ...otherColumns, [field]: column } : otherColumns);
  };

  return (
    <RowGroup>
      {columns.map(({ header, example }, column) => {
        const title =
          header || t('imports.unnamedColumn', { position: column + 1 });
        const field =
          mappingEntries.find(
            ([, mappedColumn]) => mappedColumn === column,
          )?.[0] ?? '';
        return (
          <ListRow
            key={column}
            title={title}
            subtitle={example}
            trailing={
              <SelectChip
                label={title}
                options={options}
                value={field}
                isHighlighted={field !== ''}
                onChange={newField => handleChange(column, newField)}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
};

export default ColumnMappingList;
