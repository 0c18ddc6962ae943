import type { FC } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CatalogRow from '../../components/catalog/CatalogRow';
import SwitchRow from '../../components/forms/SwitchRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useToday } from '../../hooks/useToday';
import type { CatalogEntry } from '../../types/catalog';
import type { CatalogSelection } from '../../types/routes';
import DisposalFields from './form/DisposalFields';
import FieldGroup from './form/FieldGroup';
import FormFooter from './form/FormFooter';
import {
  createNewItemValues,
  type ItemFormValues,
  toPurchaseFields,
} from './form/itemFormValues';
import PrintingFields from './form/PrintingFields';
import PurchaseFields from './form/PurchaseFields';
import { usePrintingEntry } from './form/useCardQuery';
import { useWriteAndClose } from './form/useWriteAndClose';

interface AddItemFormProps {
  entry: CatalogEntry;
  selection: CatalogSelection;
}

const AddItemForm: FC<AddItemFormProps> = ({ entry, selection }) => {
  const { t } = useTranslation();
  const today = useToday();
  const action = useWriteAndClose();
  const { control, handleSubmit, setValue } = useForm<ItemFormValues>({
    defaultValues: createNewItemValues(entry, selection, today),
  });
  const [refId, finish, tier, openedAt] = useWatch({
    control,
    name: ['refId', 'finish', 'tier', 'disposedAt'],
  });
  const printingEntry = usePrintingEntry(entry, refId);

  const handleAdd = (values: ItemFormValues): Promise<void> => {
    const fields = { ...toPurchaseFields(values), openedAt };
    return action.run({
      write: { type: 'add', items: [{ entry: printingEntry, fields }] },
      successMessage: t('item.added'),
      stackEntryIds: selection.stackEntryId ? [selection.stackEntryId] : [],
    });
  };
  const handleOpenedChange = (isOpened: boolean): void =>
    setValue('disposedAt', isOpened ? today : null, {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <Screen
      title={t('catalog.addToVault')}
      footer={
        <FormFooter
          control={control}
          action={action}
          submitLabel={t('catalog.addToVault')}
          onSubmit={handleSubmit(handleAdd)}
        />
      }
    >
      <ScrollContent>
        <RowGroup>
          <CatalogRow
            entry={printingEntry}
            finish={finish}
            tier={openedAt ? null : tier}
          />
        </RowGroup>
        <FieldGroup>
          {entry.refType === 'card' ? (
            <PrintingFields control={control} entry={entry} />
          ) : (
            <>
              <SwitchRow
                title={t('item.alreadyOpened')}
                subtitle={t('item.open.hint')}
                value={openedAt !== null}
                onChange={handleOpenedChange}
              />
              <DisposalFields control={control} isSale={false} />
            </>
          )}
        </FieldGroup>
        <FieldGroup>
          <PurchaseFields control={control} />
        </FieldGroup>
      </ScrollContent>
    </Screen>
  );
};

export default AddItemForm;
