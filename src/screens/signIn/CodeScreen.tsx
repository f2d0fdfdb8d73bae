import {zodResolver} from '@hookform/resolvers/zod';
import {codeField, LINK_LIFETIME_MIN} from '@stridekin/core/api/auth';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {z} from 'zod';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FormText} from '../../components/forms/TextField';
import {Screen} from '../../components/Screen';
import {useAccount} from '../../contexts/AccountContext';
import {useNotice} from '../../contexts/NoticeContext';
import {useObservable} from '../../hooks/useObservable';
import {messageOf} from '../../tasks/Failure';

const codeForm = z.object({code: codeField});

export function CodeScreen() {
  const account = useAccount();
  const email = useObservable(account.email);
  const showNotice = useNotice();
  const {control, handleSubmit, setError, reset} = useForm({
    resolver: zodResolver(codeForm),
    defaultValues: {code: ''},
  });

  const signIn = handleSubmit(({code}) =>
    account
      .signIn({email, code})
      .catch(error => setError('code', {message: messageOf(error)})),
  );

  async function sendAgain() {
    await account.sendLink(email);
    reset();
    showNotice('A new email is on its way.');
  }

  return (
    <Screen title="Check your email">
      <AppText center>
        We sent a link and a code to <AppText variant="strong">{email}</AppText>
        . Open the link on this phone, or type the code here.
      </AppText>
      <FormText
        control={control}
        name="code"
        label="Code"
        hint={`It works for ${LINK_LIFETIME_MIN} minutes. No email? Look in your spam folder.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => signIn()}
        style={styles.code}
      />
      <Button label="Sign in" onPress={signIn} />
      <Button label="Send a new email" kind="quiet" onPress={sendAgain} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {fontSize: 28, letterSpacing: 8, textAlign: 'center'},
});
