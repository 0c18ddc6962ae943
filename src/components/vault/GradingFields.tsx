import { type FC, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  changeGrader,
  CONDITIONS,
  GRADERS,
  GRADES_BY_GRADER,
} from '../../domain/grading';
import type { Grading } from '../../types/vault';
import ChipGroup from '../forms/ChipGroup';
import Field from '../forms/Field';
import OptionSheet from '../forms/OptionSheet';
import PickerField from '../forms/PickerField';

interface GradingFieldsProps {
  value: Required<Grading>;
  onChange(value: Required<Grading>): void;
}

/** Chooses a condition, or a grader and one of the grades that it gives. */
const GradingFields: FC<GradingFieldsProps> = ({ value, onChange }) => {
  const { t } = useTranslation();
  const [isGradeSheetOpen, setIsGradeSheetOpen] = useState(false);
  const { condition, grader, grade } = value;
  return (
    <>
      <Field label={t('item.grader')}>
        <ChipGroup
          label={t('item.grader')}
          options={[
            { value: null, label: t('item.ungraded') },
            ...GRADERS.map(name => ({ value: name, label: name })),
          ]}
          value={grader}
          onChange={newGrader => onChange(changeGrader(value, newGrader))}
        />
      </Field>
      {condition && (
        <Field
          label={`${t('item.condition')} · ${t(`catalog.conditions.${condition}`)}`}
        >
          <ChipGroup
            label={t('item.condition')}
            options={CONDITIONS.map(name => ({ value: name, label: name }))}
            value={condition}
            onChange={newCondition =>
              onChange({ ...value, condition: newCondition })
            }
          />
        </Field>
      )}
      {grader && (
        <>
          <PickerField
            label={t('item.grade')}
            valueText={`${grader} ${grade}`}
            onPress={() => setIsGradeSheetOpen(true)}
          />
          <OptionSheet
            title={t('item.grade')}
            isVisible={isGradeSheetOpen}
            onClose={() => setIsGradeSheetOpen(false)}
            options={GRADES_BY_GRADER[grader].map(optionGrade => ({
              value: optionGrade,
              label: `${grader} ${optionGrade}`,
            }))}
            value={grade}
            onChange={newGrade => onChange({ ...value, grade: newGrade })}
          />
        </>
      )}
    </>
  );
};

export default GradingFields;
