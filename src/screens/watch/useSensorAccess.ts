import {usesGps, type Activity} from '@stridekin/core/workout/activity';
import {useRecordingDevice} from '../../contexts/DeviceContext';

/** A workout is recorded without these, so a refusal is left at that. */
const OPTIONAL = ['heartRate', 'notifications'] as const;

export type LocationProblem = 'denied' | 'approximate';

/** Asks for what an activity needs, and gives what stands in its way. */
export function useSensorAccess() {
  const {permissions} = useRecordingDevice();
  return async (activity: Activity): Promise<LocationProblem | null> => {
    const location = usesGps(activity)
      ? await permissions.request('location')
      : 'granted';
    if (location !== 'granted') {
      return location === 'approximate' ? location : 'denied';
    }
    for (const name of OPTIONAL) {
      if ((await permissions.check(name)) === 'askable') {
        await permissions.request(name);
      }
    }
    return null;
  };
}
