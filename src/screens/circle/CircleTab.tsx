import {Screen} from '../../components/Screen';

export function CircleTab() {
  return <Screen title="Circle" />;
}
