import {localHourAt} from '@stridekin/core/timeZone';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {useSession} from '../../contexts/SessionContext';
import {useNow} from '../../hooks/useTime';
import {greeting} from './greeting';

export function HomeTab() {
  const session = useSession();
  const {displayName, timeZone} = useAthlete();
  const hour = localHourAt(useNow(), timeZone);
  return (
    <Screen
      title={greeting(displayName, hour)}
      alignLeft
      onRefresh={() => session.refresh()}
    />
  );
}
