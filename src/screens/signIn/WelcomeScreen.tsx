import {zodResolver} from '@hookform/resolvers/zod';
import {requestLink} from '@stridekin/core/api/auth';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {BrandMark} from '../../components/BrandMark';
import {Button} from '../../components/Button';
import {EMAIL_KEYBOARD, FormText} from '../../components/forms/TextField';
import {Icon, type IconName} from '../../components/Icon';
import {Inline} from '../../components/Inline';
import {Screen} from '../../components/Screen';
import {useAccount} from '../../contexts/AccountContext';
import type {ScreenProps} from '../../navigation/routes';
import {messageOf} from '../../tasks/Failure';
import {space} from '../../theme';
import {PolicyLinks} from '../profile/policies/PolicyLinks';
import {StillRecording} from '../record/StillRecording';

const PROMISES: {icon: IconName; text: string}[] = [
  {icon: 'calendar-check', text: 'A plan that adapts to you'},
  {icon: 'route', text: 'Records with no signal'},
  {icon: 'users', text: 'A circle that has your back'},
];

function Promises() {
  return (
    <View style={styles.promises}>
      {PROMISES.map(({icon, text}) => (
        <Inline key={icon} gap="m">
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
          <AppText>{text}</AppText>
        </Inline>
      ))}
    </View>
  );
}

export function WelcomeScreen({navigation}: ScreenProps<'Welcome'>) {
  const account = useAccount();
  const hasExpired = account.signedIn.get() !== null;
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(requestLink.body),
    defaultValues: {email: account.email.get()},
  });

  const sendLink = handleSubmit(({email}) =>
    account.sendLink(email).then(
      () => navigation.navigate('SignInCode'),
      error => setError('email', {message: messageOf(error)}),
    ),
  );

  return (
    <Screen
      footer={
        <>
          <FormText
            control={control}
            name="email"
            label="Email"
            {...EMAIL_KEYBOARD}
            enterKeyHint="send"
            onSubmitEditing={() => sendLink()}
          />
          <Button label="Email me a sign-in link" onPress={sendLink} />
          <AppText variant="caption" center>
            New or returning, you need no password. By signing in you accept our
            terms.
          </AppText>
          <PolicyLinks />
        </>
      }>
      <View style={styles.brand}>
        <BrandMark size={96} />
        <AppText role="heading" variant="hero" color="navy" style={styles.name}>
          Stridekin
        </AppText>
        <AppText color="muted">Your run and walk coach</AppText>
        {!hasExpired && <Promises />}
      </View>
      {hasExpired && (
        <Banner
          title="Please sign in again"
          message="Everything on this phone is safe, and syncs once you are back in."
        />
      )}
      {hasExpired && <StillRecording />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: space.l,
  },
  name: {marginTop: space.s, fontSize: 40},
  promises: {marginTop: space.xl, gap: space.m},
  icon: {width: 24, alignItems: 'center'},
});
