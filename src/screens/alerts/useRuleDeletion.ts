import { type AsyncAction, useAsyncAction } from '../../hooks/useAsyncAction';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useDeleteAlertRuleMutation } from '../../store/alertsApi';

/** Deletes a rule and closes its screen. */
export function useRuleDeletion(): AsyncAction<[ruleId: string]> {
  const navigation = useStackNavigation();
  const [deleteRule] = useDeleteAlertRuleMutation();
  return useAsyncAction(async ruleId => {
    await deleteRule(ruleId).unwrap();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
}
