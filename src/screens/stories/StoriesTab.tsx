import {Screen} from '../../components/Screen';

export function StoriesTab() {
  return <Screen title="Stories" />;
}
