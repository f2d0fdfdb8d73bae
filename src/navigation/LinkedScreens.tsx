import {
  getActionFromState,
  getStateFromPath,
  useNavigation,
} from '@react-navigation/native';
import {APP_SIGN_IN_URL} from '@stridekin/core/api/auth';
import {useAthlete} from '../contexts/AthleteContext';
import {useNotice} from '../contexts/NoticeContext';
import type {Screens} from './routes';
import {ScreenStack} from './ScreenStack';
import {TABS} from './tabs';
import {useIncomingLinks} from './useIncomingLinks';

const SCHEME = 'stridekin://';

function actionFor(url: string, screens: Screens) {
  const tabPaths = TABS.map(({name}) => [name, name.toLowerCase()]);
  const screenPaths = Object.entries(screens)
    .map(([name, {link}]) => [name, link])
    .filter(([, link]) => link);
  const config = {
    screens: {
      ...Object.fromEntries(screenPaths),
      ...(screens.Tabs && {Tabs: {screens: Object.fromEntries(tabPaths)}}),
    },
  };
  const state = getStateFromPath(url.replace(SCHEME, ''), config);
  return state && getActionFromState(state, config);
}

/** The signed-in screens, which notifications and mails can link to. */
export function LinkedScreens({screens}: {screens: Screens}) {
  const navigation = useNavigation();
  const showNotice = useNotice();
  const {email} = useAthlete();

  useIncomingLinks(url => {
    const action = actionFor(url, screens);
    if (action) {
      navigation.dispatch(action);
    } else if (url.startsWith(APP_SIGN_IN_URL)) {
      // Someone else's link must not quietly move this phone to their account.
      showNotice(`You are already signed in as ${email}.`);
    }
    return true;
  });

  return <ScreenStack screens={screens} />;
}
