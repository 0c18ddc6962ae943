import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Sheet, { type SheetProps } from '../Sheet';
import Touchable from '../Touchable';
import type { Option, OptionValue } from './Option';
import SearchField from './SearchField';

const MIN_SEARCHABLE_OPTION_COUNT = 25;

interface OptionSheetProps<Value extends OptionValue> extends SheetProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** A single choice among many options. A long list gets a search field. */
const OptionSheet = <Value extends OptionValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = foldText(searchText.trim());
  const matchingOptions = query
    ? options.filter(({ label, detail = '' }) =>
        foldText(`${label} ${detail}`).includes(query),
      )
    : options;

  const handleSelect = (selectedValue: Value): void => {
    setSearchText('');
    sheetProps.onClose();
    onChange(selectedValue);
  };

  return (
    <Sheet {...sheetProps}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField
          placeholder={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <FlatList
        role="radiogroup"
        aria-label={sheetProps.title}
        data={matchingOptions}
        keyboardShouldPersistTaps="handled"
        keyExtractor={option => String(option.value)}
        ListEmptyComponent={<ListRow title={t('common.noMatches')} />}
        renderItem={({ item }) => (
          <Touchable
            role="radio"
            aria-checked={item.value === value}
            onPress={() => handleSelect(item.value)}
          >
            <ListRow
              title={item.label}
              subtitle={item.detail}
              trailing={
                item.value === value && <Icon name="check" color="primary" />
              }
            />
          </Touchable>
        )}
      />
    </Sheet>
  );
};

export default OptionSheet;
