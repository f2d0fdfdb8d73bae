import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

/** The tabs and their params. Each area adds its own in its `screens.ts`. */
export interface TabParams {
  Home: undefined;
}

/** Every other screen and its params, added to in the same way. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
}

// The navigators take object types, which an interface does not count as.
export type TabRoutes = Pick<TabParams, keyof TabParams>;
export type Routes = Pick<ScreenParams, keyof ScreenParams>;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export type Screens = {
  [Name in keyof Routes]?: {
    component: ComponentType<ScreenProps<Name>>;
    /** The path after `stridekin://` that opens it, such as `alert/:id`. */
    link?: string;
    options?: NativeStackNavigationOptions;
  };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {}
  }
}
