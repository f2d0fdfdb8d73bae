import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import {App} from '../../src/App';
import {createBrowserDevice} from './device/browserDevice';
import {Panel} from './panel/Panel';
import {claimPhone} from './simulator/claimPhone';
import {Simulator} from './simulator/Simulator';

declare global {
  interface Window {
    /** Browser tests steer the phone through this. */
    simulator: Simulator;
  }
}

const rootAt = (id: string) =>
  createRoot(document.getElementById(id) as HTMLElement);

// As on a phone, a tab that is not in front is taken off the screen.
enableScreens();

const simulator = new Simulator(await claimPhone());
window.simulator = simulator;

rootAt('app').render(<App device={createBrowserDevice(simulator)} />);
rootAt('panel').render(<Panel simulator={simulator} />);
