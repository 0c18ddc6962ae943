import {
  type FC,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
} from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { getWriteTarget } from '../../domain/vaultWrites';
import { useFormatter } from '../../hooks/useFormatter';
import type { VaultItem } from '../../types/vault';
import DisposalButtons from './DisposalButtons';
import DisposalFields from './form/DisposalFields';
import FieldGroup from './form/FieldGroup';
import FormFooter from './form/FormFooter';
import {
  getChangedFields,
  type ItemFormValues,
  toFormValues,
} from './form/itemFormValues';
import PrintingFields from './form/PrintingFields';
import PurchaseFields from './form/PurchaseFields';
import { usePrintingEntry } from './form/useCardQuery';
import { useWriteAndClose } from './form/useWriteAndClose';

interface EditItemFormProps extends PropsWithChildren {
  item: VaultItem;
  banner: ReactNode;
}

/** `children` scroll above the fields. */
const EditItemForm: FC<EditItemFormProps> = ({ item, banner, children }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const action = useWriteAndClose();
  const { control, formState, handleSubmit, reset } = useForm<ItemFormValues>({
    defaultValues: toFormValues(item, formatter),
  });
  const { isDirty, defaultValues } = formState;
  const refId = useWatch({ control, name: 'refId' });
  const entry = usePrintingEntry(item.entry, refId);
  const isSold = item.state === 'sold';

  // The form follows the item, as after a partial sale, unless that would discard an edit.
  useEffect(() => {
    if (!isDirty) {
      reset(toFormValues(item, formatter));
    }
  }, [item, isDirty, formatter, reset]);

  const handleSave = (values: ItemFormValues): Promise<void> => {
    const { finish, tier } = values;
    return action.run({
      write: {
        type: 'update',
        itemId: item.id,
        label: { entry, finish, tier, quantity: Number(values.quantity) },
        fields: getChangedFields(defaultValues as ItemFormValues, values),
      },
      successMessage: t('item.saved'),
    });
  };
  const handleDelete = (): Promise<void> =>
    action.run({
      write: { type: 'delete', ...getWriteTarget(item) },
      inverseWrite: { type: 'restore', ...getWriteTarget(item) },
      successMessage: t('item.deleted'),
    });

  return (
    <Screen
      title={item.entry.name}
      footer={
        isDirty ? (
          <FormFooter
            control={control}
            action={action}
            isSale={isSold}
            submitLabel={t('common.save')}
            onSubmit={handleSubmit(handleSave)}
          />
        ) : (
          <DisposalButtons item={item} action={action} />
        )
      }
    >
      {banner}
      <ScrollContent>
        {children}
        {item.state !== 'owned' && (
          <FieldGroup title={t(`outbox.types.${isSold ? 'sell' : 'open'}`)}>
            <DisposalFields control={control} isSale={isSold} />
          </FieldGroup>
        )}
        <FieldGroup title={t('item.purchase')}>
          <PurchaseFields control={control} />
        </FieldGroup>
        {item.refType === 'card' && (
          <FieldGroup title={t('item.card')}>
            <PrintingFields control={control} entry={item.entry} />
          </FieldGroup>
        )}
        <RowGroup>
          <ListRow
            icon="trash-can-outline"
            title={t('common.delete')}
            subtitle={t('item.deleteHint')}
            trailing={null}
            isDestructive
            onPress={handleDelete}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
};

export default EditItemForm;
