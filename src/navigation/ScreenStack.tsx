import {useNavigation} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, PropsWithChildren} from 'react';
import {CrashBoundary} from '../components/CrashBoundary';
import {Ground} from '../components/Ground';
import {useDevice} from '../contexts/DeviceContext';
import type {Screens} from './routes';

const {Navigator, Screen} = createNativeStackNavigator();

/** A screen that breaks takes neither a recording nor an SOS down with it. */
function Frame({children}: PropsWithChildren) {
  const {crashReports} = useDevice();
  const navigation = useNavigation();
  const leave = () => navigation.canGoBack() && navigation.goBack();
  return (
    <Ground>
      <CrashBoundary crashReports={crashReports} onRecover={leave}>
        {children}
      </CrashBoundary>
    </Ground>
  );
}

const inFrame = ({children}: PropsWithChildren) => <Frame>{children}</Frame>;

/** Opens on the first of the screens. */
export function ScreenStack({screens}: {screens: Screens}) {
  return (
    <Navigator screenOptions={{headerShown: false}} screenLayout={inFrame}>
      {Object.entries(screens).map(([name, {component, options}]) => (
        <Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={options}
        />
      ))}
    </Navigator>
  );
}
