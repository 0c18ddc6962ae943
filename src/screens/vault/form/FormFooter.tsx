import type { FC } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import DiscardGuard from '../../../components/forms/DiscardGuard';
import Banner from '../../../components/states/Banner';
import type { ItemFormValues } from './itemFormValues';
import type { WriteAction } from './useWriteAndClose';
import ValuePreview from './ValuePreview';

interface FormFooterProps {
  control: Control<ItemFormValues>;
  action: WriteAction;
  isSale?: boolean;
  submitLabel: string;
  onSubmit(): void;
}

/** The preview, the reason of a refusal, and the submit button of an item form. */
const FormFooter: FC<FormFooterProps> = ({
  control,
  action,
  isSale = false,
  submitLabel,
  onSubmit,
}) => {
  const { t } = useTranslation();
  const { isDirty, errors } = useFormState({ control });
  const isOpened = useWatch({ control, name: 'disposedAt' }) && !isSale;
  const hasErrors = Object.keys(errors).length > 0;
  return (
    <>
      <Banner tone="error" message={action.errorMessage} />
      {hasErrors && (
        // The field with the error may be scrolled out of view.
        <AppText variant="caption" color="loss">
          {t('item.checkFields')}
        </AppText>
      )}
      {!hasErrors && !isOpened && (
        <ValuePreview control={control} isSale={isSale} />
      )}
      <Button
        label={submitLabel}
        isLoading={action.isBusy}
        onPress={onSubmit}
      />
      <DiscardGuard hasUnsavedChanges={isDirty && !action.isBusy} />
    </>
  );
};

export default FormFooter;
