import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {usePermission} from '../../../hooks/usePermission';
import type {Question} from './Question';

const REFUSALS = {
  denied:
    'Location is off, so only treadmill, strength and yoga can be recorded.',
  approximate:
    'An approximate location cannot measure a route. Turn on precise location.',
};

function LocationRequest() {
  const {state, request, openSettings} = usePermission('location');
  if (state === 'granted') {
    return <Banner tone="good" message="Location is on." />;
  }
  if (state === 'denied' || state === 'approximate') {
    const action = {label: 'Open settings', onPress: openSettings};
    return <Banner tone="warning" message={REFUSALS[state]} action={action} />;
  }
  return (
    <Button label="Allow location" icon="location-arrow" onPress={request} />
  );
}

export const locationQuestion: Question = {
  title: () => 'May we use your location?',
  hint: 'You can also decide when you first record.',
  Answer: () => (
    <>
      <ListRow
        icon="route"
        title="For your route and pace"
        detail="It is read when you record, share live or send an SOS."
      />
      <ListRow
        icon="lock"
        title="Private unless you share it"
        detail="Only the circle that you invite can see where you are."
      />
      <LocationRequest />
    </>
  ),
};
