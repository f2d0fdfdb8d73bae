import {useNavigation} from '@react-navigation/native';
import {APP_SIGN_IN_URL} from '@stridekin/core/api/auth';
import type {Screens} from '../../navigation/routes';
import {ScreenStack} from '../../navigation/ScreenStack';
import {useIncomingLinks} from '../../navigation/useIncomingLinks';
import {policyScreens} from '../profile/policies/screens';
import {CodeScreen} from './CodeScreen';
import {LinkScreen} from './LinkScreen';
import {WelcomeScreen} from './WelcomeScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    Welcome: undefined;
    SignInCode: undefined;
    SignInLink: {token: string};
  }
}

const SCREENS: Screens = {
  Welcome: {component: WelcomeScreen},
  SignInCode: {component: CodeScreen},
  SignInLink: {component: LinkScreen},
  ...policyScreens,
};

// React Native's URL cannot take a custom scheme apart.
function linkTokenIn(url: string): string | undefined {
  return url.startsWith(APP_SIGN_IN_URL)
    ? /[?&]token=([\w-]+)/.exec(url)?.[1]
    : undefined;
}

export function SignInFlow() {
  const navigation = useNavigation();
  useIncomingLinks(url => {
    const token = linkTokenIn(url);
    if (token) {
      navigation.navigate('SignInLink', {token});
    }
    return token !== undefined;
  });
  return <ScreenStack screens={SCREENS} />;
}
