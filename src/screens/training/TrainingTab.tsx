import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import type {TabRoutes} from '../../navigation/routes';
import {CoachPane} from '../coach/chat/CoachPane';
import {TipsPane} from '../coach/tips/TipsPane';
import {YogaPane} from '../coach/yoga/YogaPane';
import {PlanPane} from './plan/PlanPane';

const SECTIONS = [
  {value: 'plan', label: 'Plan', Pane: PlanPane},
  {value: 'coach', label: 'Coach', Pane: CoachPane},
  {value: 'tips', label: 'Tips', Pane: TipsPane},
  {value: 'yoga', label: 'Yoga', Pane: YogaPane},
] as const;

export type TrainingSection = (typeof SECTIONS)[number]['value'];

export function TrainingTab() {
  const navigation = useNavigation();
  const {params} = useRoute<RouteProp<TabRoutes, 'Training'>>();
  const {value, Pane} =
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
      <Pane />
    </Screen>
  );
}
