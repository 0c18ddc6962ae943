import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, useColors } from '../../theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import { useFieldStyles } from './Field';

interface SearchFieldProps extends TextInputProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

const SearchField: FC<SearchFieldProps> = inputProps => {
  const { t } = useTranslation();
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <View style={[fieldStyles.box, styles.box]}>
      <Icon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.textSecondary}
        style={fieldStyles.input}
        {...inputProps}
      />
      {inputProps.value ? (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      ) : null}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  box: {
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderColor: colors.divider,
  },
}));

export default SearchField;
