import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../i18n/describeFailure';
import { toApiFailure } from '../services/ApiFailure';
import type { PaywallReason } from '../types/routes';
import { useStackNavigation } from './useStackNavigation';
import { useToast } from './useToast';

export interface AsyncAction<Args extends unknown[]> {
  /** Never rejects. A call made while the action is pending is ignored. */
  run(...args: Args): Promise<void>;
  isPending: boolean;
  /** The translated reason of the last failure, if `errorDisplay` is `inline`. */
  errorMessage: string | undefined;
}

/** Runs a user's action and reports its failure. A plan-limit refusal opens the Paywall. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  errorDisplay: 'toast' | 'inline' = 'toast',
): AsyncAction<Args> {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // State updates too late to stop a double tap.
  const isRunningRef = useRef(false);

  function handleError(error: unknown): void {
    const failure = toApiFailure(error);
    if (failure.code === 'plan_limit') {
      navigation.navigate('Paywall', {
        reason: failure.details?.reason as PaywallReason,
      });
    } else if (errorDisplay === 'inline') {
      setErrorMessage(describeFailure(t, failure));
    } else {
      showToast({ message: describeFailure(t, failure) });
    }
  }

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsPending(true);
    setErrorMessage(undefined);
    await action(...args).catch(handleError);
    isRunningRef.current = false;
    setIsPending(false);
  }

  return { run: runAction, isPending, errorMessage };
}
