import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { type CSSProperties, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../src/components/Button';
import Sheet from '../../../src/components/Sheet';
import type { DateTimePicker } from '../../../src/services/DateTimePicker';

const PATTERNS_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE: CSSProperties = { padding: 12, font: '18px system-ui' };

const BrowserDateTimePicker: DateTimePicker = ({
  mode,
  title,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}) => {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);
  const pattern = PATTERNS_BY_MODE[mode];

  const handleConfirm = (): void => {
    if (inputRef.current?.reportValidity()) {
      onConfirm(parse(inputRef.current.value, pattern, value));
    }
  };

  return (
    <Sheet title={title} isVisible onClose={onCancel}>
      <input
        ref={inputRef}
        aria-label={title}
        type={mode}
        required
        defaultValue={lightFormat(value, pattern)}
        max={maximumDate && lightFormat(maximumDate, pattern)}
        style={INPUT_STYLE}
      />
      <Button label={t('common.done')} onPress={handleConfirm} />
    </Sheet>
  );
};

export default BrowserDateTimePicker;
