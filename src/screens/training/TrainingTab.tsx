import {Screen} from '../../components/Screen';

export function TrainingTab() {
  return <Screen title="Training" />;
}
