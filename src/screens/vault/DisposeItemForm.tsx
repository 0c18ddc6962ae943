import { type FC, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CatalogRow from '../../components/catalog/CatalogRow';
import FormIntegerField from '../../components/forms/FormIntegerField';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { parseAmountInput } from '../../domain/amountInput';
import { getWriteTarget } from '../../domain/vaultWrites';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import type { VaultItem } from '../../types/vault';
import DisposalFields from './form/DisposalFields';
import FieldGroup from './form/FieldGroup';
import FormFooter from './form/FormFooter';
import { type ItemFormValues, toFormValues } from './form/itemFormValues';
import { useWriteAndClose } from './form/useWriteAndClose';

interface DisposeItemFormProps {
  /** Later values are ignored, because submitting this form changes the item. */
  initialItem: VaultItem;
  type: 'sell' | 'open';
}

const DisposeItemForm: FC<DisposeItemFormProps> = ({ initialItem, type }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const action = useWriteAndClose();
  const [item] = useState(initialItem);
  const { control, handleSubmit } = useForm<ItemFormValues>({
    defaultValues: {
      ...toFormValues(item, formatter),
      quantity: '1',
      disposedAt: today,
    },
  });
  const target = getWriteTarget(item);
  const isSale = type === 'sell';

  const handleDispose = (values: ItemFormValues): Promise<void> => {
    const fields = {
      quantity: Number(values.quantity),
      disposedAt: values.disposedAt ?? today,
      ...(isSale && { salePriceEur: parseAmountInput(values.salePrice) }),
    };
    return action.run({
      write: { type, ...target, fields },
      successMessage: t(`item.${type}.done`),
    });
  };

  return (
    <Screen
      title={t(`item.${type}.title`)}
      footer={
        <FormFooter
          control={control}
          action={action}
          isSale={isSale}
          submitLabel={t(`item.${type}.submit`)}
          onSubmit={handleSubmit(handleDispose)}
        />
      }
    >
      <ScrollContent>
        <RowGroup>
          <CatalogRow {...target.label} />
        </RowGroup>
        <FieldGroup footnote={t(`item.${type}.hint`)}>
          {item.quantity > 1 && (
            <FormIntegerField
              control={control}
              name="quantity"
              label={t(`item.${type}.quantity`)}
              hint={t('item.ownedQuantity', { quantity: item.quantity })}
              rule={{ minimum: 1, maximum: item.quantity }}
            />
          )}
          <DisposalFields control={control} isSale={isSale} />
        </FieldGroup>
      </ScrollContent>
    </Screen>
  );
};

export default DisposeItemForm;
