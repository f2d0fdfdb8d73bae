import {useStorePurchases} from '../api/billing';
import {AthleteProvider, useAthlete} from '../contexts/AthleteContext';
import {CircleProvider} from '../contexts/CircleContext';
import {RecordingProvider} from '../contexts/RecordingContext';
import {SessionProvider, useSession} from '../contexts/SessionContext';
import {useObservable} from '../hooks/useObservable';
import {AlarmOverlay} from '../screens/circle/alerts/AlarmOverlay';
import {firstRunScreens} from '../screens/onboarding/screens';
import {SessionReminders} from '../screens/profile/settings/SessionReminders';
import {SignInFlow} from '../screens/signIn/SignInFlow';
import type {SignedIn} from '../tasks/Account';
import {LinkedScreens} from './LinkedScreens';
import {MAIN_SCREENS} from './mainScreens';
import {NavigationRoot} from './NavigationRoot';

function CurrentScreens() {
  useStorePurchases();
  const token = useObservable(useSession().token);
  const {onboarded} = useAthlete();
  if (token === null) {
    return <SignInFlow />;
  }
  return <LinkedScreens screens={onboarded ? MAIN_SCREENS : firstRunScreens} />;
}

/** Tasks sit above the screens, so they go on while a sign-in is renewed. */
export function SignedInApp({session, user}: SignedIn) {
  return (
    <SessionProvider session={session}>
      <AthleteProvider lastKnown={user}>
        <RecordingProvider>
          <CircleProvider>
            <NavigationRoot>
              <CurrentScreens />
              <AlarmOverlay />
              <SessionReminders />
            </NavigationRoot>
          </CircleProvider>
        </RecordingProvider>
      </AthleteProvider>
    </SessionProvider>
  );
}
