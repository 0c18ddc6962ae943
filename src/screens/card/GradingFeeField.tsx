import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from '../../components/forms/TextField';
import Icon from '../../components/Icon';
import { parseAmountInput } from '../../domain/amountInput';
import { useFormatter } from '../../hooks/useFormatter';
import {
  gradingFeeChanged,
  selectGradingFee,
} from '../../store/gradingFeeSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Edits the stored grading fee. Empty or invalid text clears it. */
const GradingFeeField: FC = () => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dispatch = useAppDispatch();
  const feeEur = useAppSelector(selectGradingFee);
  const [typedText, setTypedText] = useState('');
  // The fee can also come from storage, or from another card's screen in the stack.
  const text =
    parseAmountInput(typedText) === feeEur
      ? typedText
      : formatter.formatAmountInput(feeEur ?? '');

  const handleChangeText = (newText: string): void => {
    setTypedText(newText);
    dispatch(gradingFeeChanged(parseAmountInput(newText)));
  };

  return (
    <TextField
      label={t('card.grading.fee')}
      hint={feeEur ? undefined : t('card.grading.feeHint')}
      error={text.trim() && !feeEur ? t('common.validation.amount') : undefined}
      inputMode="decimal"
      enterKeyHint="done"
      leading={<Icon name="currency-eur" size={18} />}
      value={text}
      onChangeText={handleChangeText}
    />
  );
};

export default GradingFeeField;
