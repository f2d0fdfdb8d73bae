import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';

// Screens let the gradient show through.
const THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: 'transparent'},
};

export function NavigationRoot({children}: PropsWithChildren) {
  return (
    <NavigationContainer theme={THEME} documentTitle={{enabled: false}}>
      {children}
    </NavigationContainer>
  );
}
