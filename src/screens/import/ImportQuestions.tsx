import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/forms/Option';
import SelectChip from '../../components/forms/SelectChip';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { FIELD_RULES } from '../../types/fieldRules.generated';
import type { ImportAnswers } from '../../types/imports';

type QuestionName = keyof ImportAnswers;

interface ImportQuestionsProps {
  questions: ImportAnswers;
  onAnswer(answers: ImportAnswers): void;
}

/** Asks what the file leaves open. The server's guess is selected. */
const ImportQuestions: FC<ImportQuestionsProps> = ({ questions, onAnswer }) => {
  const { t } = useTranslation();
  const optionsByQuestion: {
    [Name in QuestionName]-?: Option<NonNullable<ImportAnswers[Name]>>[];
  } = {
    currency: FIELD_RULES.UpdateImportDto.answers['x-currencies'].map(
      value => ({ value, label: value }),
    ),
    dayMonthOrder: [
      { value: 'day_first', label: t('imports.answers.dayFirst') },
      { value: 'month_first', label: t('imports.answers.monthFirst') },
    ],
    decimalSeparator: [
      { value: ',', label: '1.234,50' },
      { value: '.', label: '1,234.50' },
    ],
    conditionScale: [
      {
        value: 'american',
        label: 'TCGplayer',
        detail: t('imports.answers.americanScale'),
      },
      {
        value: 'cardmarket',
        label: 'Cardmarket',
        detail: t('imports.answers.cardmarketScale'),
      },
    ],
    includesCustomLists: [
      { value: false, label: t('imports.answers.skipLists') },
      { value: true, label: t('imports.answers.addLists') },
    ],
  };

  const guesses = Object.entries(questions) as Array<
    [QuestionName, string | boolean]
  >;
  if (guesses.length === 0) {
    return null;
  }

  return (
    <RowGroup>
      {guesses.map(([name, value]) => (
        <ListRow
          key={name}
          title={t(`imports.questions.${name}`)}
          trailing={
            <SelectChip<string | boolean>
              label={t(`imports.questions.${name}`)}
              isHighlighted
              options={optionsByQuestion[name]}
              value={value}
              onChange={answer => onAnswer({ [name]: answer })}
            />
          }
        />
      ))}
    </RowGroup>
  );
};

export default ImportQuestions;
