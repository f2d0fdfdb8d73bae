import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {usePermission} from '../../../hooks/usePermission';
import {LocationBanner} from '../../record/LocationBanner';
import {wantsNoPlan, type Question} from './Question';

function LocationRequest() {
  const location = usePermission('location');
  if (location.state === 'granted') {
    return <Banner tone="good" message="Location is on." />;
  }
  return location.state === 'askable' ? (
    <Button
      label="Allow location"
      icon="location-arrow"
      onPress={location.request}
    />
  ) : (
    <LocationBanner {...location} />
  );
}

export const locationQuestion: Question = {
  title: () => 'May we use your location?',
  hint: 'You can also decide when you first record.',
  isSkipped: wantsNoPlan,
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
        detail="Only people whom you invite can see where you are."
      />
      <LocationRequest />
    </>
  ),
};
