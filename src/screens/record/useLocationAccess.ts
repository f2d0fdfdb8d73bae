import {useDevice} from '../../contexts/DeviceContext';
import {useDialogs} from '../../contexts/DialogContext';
import {useSession} from '../../contexts/SessionContext';

const ASKED_KEY = 'askedForBackgroundLocation';

export const LOCATION_PROBLEMS = {
  denied: {
    title: 'Location is off',
    message: 'Outdoor workouts need it to measure your route.',
  },
  approximate: {
    title: 'Location is only approximate',
    message:
      'That is too coarse to measure distance or pace. Turn on precise location for Stridekin in Settings.',
  },
};

/** Asks for what a GPS recording needs, and gives what stands in its way. */
export function useLocationAccess() {
  const {permissions} = useDevice();
  const {shelf} = useSession();
  const {confirm} = useDialogs();

  /** Once only: a recording started on screen works without it. */
  async function offerBackgroundLocation() {
    const state = await permissions.check('backgroundLocation');
    if (state !== 'askable' || (await shelf.read(ASKED_KEY))) {
      return;
    }
    const agrees = await confirm({
      title: 'Record with the screen locked',
      message:
        'Stridekin uses your location in the background to keep measuring your route, and to share it if you choose to, even when the app is closed or not in use. It stops when you do. Choose “Always” or “Allow all the time” next.',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    await Promise.allSettled([shelf.write(ASKED_KEY, true)]);
    if (agrees) {
      await permissions.request('backgroundLocation');
    }
  }

  return async () => {
    const isGranted = (await permissions.check('location')) === 'granted';
    const state = isGranted ? 'granted' : await permissions.request('location');
    if (state !== 'granted') {
      return LOCATION_PROBLEMS[state === 'approximate' ? state : 'denied'];
    }
    await offerBackgroundLocation();
    return null;
  };
}
