import type { FC } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DiscardGuard from '../../components/forms/DiscardGuard';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Banner from '../../components/states/Banner';
import { getTargetSelection } from '../../domain/alertTargets';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useToast } from '../../hooks/useToast';
import {
  useAddWatchMutation,
  useSaveAlertRuleMutation,
} from '../../store/alertsApi';
import type { AlertTarget } from '../../types/alerts';
import DeleteRuleButton from './DeleteRuleButton';
import RuleFields from './RuleFields';
import {
  type RuleFormValues,
  toFormValues,
  toRuleSettings,
} from './ruleFormValues';
import TargetSummary from './TargetSummary';
import { useRuleDeletion } from './useRuleDeletion';

interface RuleFormProps {
  target: AlertTarget;
  /** Without a vault item, saving also puts the card on the watch list. */
  itemId?: string;
}

const RuleForm: FC<RuleFormProps> = ({ target, itemId }) => {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { push } = useServices();
  const [addWatch] = useAddWatchMutation();
  const [saveRule] = useSaveAlertRuleMutation();
  const deletion = useRuleDeletion();
  const { rule } = target;
  // A cached rule is replaced when its refetch arrives, except in fields that the user has edited.
  const { control, formState, handleSubmit } = useForm({
    values: toFormValues(formatter, rule),
    resetOptions: { keepDirtyValues: true },
  });

  const save = useAsyncAction(async (values: RuleFormValues) => {
    const targetId =
      itemId ?? (await addWatch(getTargetSelection(target)).unwrap()).id;
    await saveRule({
      ...toRuleSettings(values),
      targetType: itemId ? 'vault' : 'watch',
      targetId,
    }).unwrap();
    if ((await push.getPermission()) === 'undetermined') {
      await push.requestPermission();
    }
    showToast({ message: t('alerts.rule.saved') });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, 'inline');

  return (
    <Screen
      title={t('alerts.rule.title')}
      actions={
        rule && <DeleteRuleButton onDelete={() => deletion.run(rule.id)} />
      }
      footer={
        <>
          <Banner tone="error" message={save.errorMessage} />
          <Button
            label={t('alerts.rule.save')}
            isLoading={save.isPending}
            onPress={() => handleSubmit(save.run)()}
          />
        </>
      }
    >
      <DiscardGuard
        hasUnsavedChanges={
          formState.isDirty && !save.isPending && !deletion.isPending
        }
      />
      <ScrollContent>
        <TargetSummary target={target} />
        <RuleFields control={control} target={target} />
      </ScrollContent>
    </Screen>
  );
};

export default RuleForm;
