import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {CrashBoundary} from './components/CrashBoundary';
import {AccountProvider, useAccount} from './contexts/AccountContext';
import {DeviceProvider} from './contexts/DeviceContext';
import {DialogProvider} from './contexts/DialogContext';
import {NoticeProvider} from './contexts/NoticeContext';
import type {Device} from './device/Device';
import {useObservable} from './hooks/useObservable';
import {NavigationRoot} from './navigation/NavigationRoot';
import {SignedInApp} from './navigation/SignedInApp';
import {SignInFlow} from './screens/signIn/SignInFlow';

function Entrance() {
  const signedIn = useObservable(useAccount().signedIn);
  if (signedIn) {
    return <SignedInApp key={signedIn.user.id} {...signedIn} />;
  }
  return (
    <NavigationRoot>
      <SignInFlow />
    </NavigationRoot>
  );
}

export function App({device}: {device: Device}) {
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="dark-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceProvider device={device}>
          <NoticeProvider>
            <CrashBoundary crashReports={device.crashReports}>
              <DialogProvider>
                <AccountProvider>
                  <Entrance />
                </AccountProvider>
              </DialogProvider>
            </CrashBoundary>
          </NoticeProvider>
        </DeviceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
