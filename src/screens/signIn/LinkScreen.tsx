import {useCallback, useEffect, useState} from 'react';
import {ApiError} from '../../api/ApiError';
import type {Action} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Spinner} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useAccount} from '../../contexts/AccountContext';
import type {ScreenProps} from '../../navigation/routes';
import {messageOf} from '../../tasks/Failure';

/** Redeems the link that opened the app. */
export function LinkScreen({navigation, route}: ScreenProps<'SignInLink'>) {
  const account = useAccount();
  const {token} = route.params;
  const [error, setError] = useState<unknown>();

  const signIn = useCallback(() => {
    setError(undefined);
    account.signIn({token}).catch(setError);
  }, [account, token]);
  useEffect(signIn, [signIn]);

  function nextStep(): Action {
    const email = account.email.get();
    if (error instanceof ApiError && error.isPassing) {
      return {label: 'Try again', onPress: signIn};
    }
    if (!email) {
      return {label: 'Ask for a new link', onPress: navigation.popToTop};
    }
    return {
      label: 'Send a new link',
      async onPress() {
        await account.sendLink(email);
        navigation.popTo('SignInCode');
      },
    };
  }

  return (
    <Screen title="Signing in">
      {error ? (
        <EmptyState
          icon="unlink"
          title="The link did not work"
          message={messageOf(error)}
          action={nextStep()}
        />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
