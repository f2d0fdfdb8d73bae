import {useNavigation} from '@react-navigation/native';
import type {CirclePane} from './screens';

export function useOpenCircle() {
  const navigation = useNavigation();
  return (pane: CirclePane) =>
    navigation.navigate(
      'Tabs',
      {screen: 'Circle', params: {pane}},
      {pop: true},
    );
}
