import {Screen} from '../../components/Screen';

export function RecordTab() {
  return <Screen title="Record" />;
}
