import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {FloatingTabBar} from './FloatingTabBar';
import type {TabRoutes} from './routes';
import {TABS} from './tabs';

const {Navigator, Screen} = createBottomTabNavigator<TabRoutes>();

const drawTabBar = (props: BottomTabBarProps) => <FloatingTabBar {...props} />;

export function TabsScreen() {
  return (
    <Navigator tabBar={drawTabBar} screenOptions={{headerShown: false}}>
      {TABS.map(({name, component}) => (
        <Screen key={name} name={name} component={component} />
      ))}
    </Navigator>
  );
}
