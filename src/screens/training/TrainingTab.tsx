import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import type {TabRoutes} from '../../navigation/routes';
import {PlanPanel} from './plan/PlanPanel';

const SECTIONS = [{value: 'plan', label: 'Plan', Panel: PlanPanel}] as const;

export type TrainingSection = (typeof SECTIONS)[number]['value'];

export function TrainingTab() {
  const navigation = useNavigation();
  const {params} = useRoute<RouteProp<TabRoutes, 'Training'>>();
  const {value, Panel} =
    SECTIONS.find(section => section.value === params?.section) ?? SECTIONS[0];
  const tabs = (
    <Segments
      label="Training"
      options={SECTIONS}
      value={value}
      onChange={section =>
        navigation.navigate('Tabs', {screen: 'Training', params: {section}})
      }
    />
  );
  return (
    <Screen title="Training" top={tabs} fixed>
      <Panel />
    </Screen>
  );
}
