import {createRoot} from 'react-dom/client';
import type {WatchDevice} from '../../../src/device/WatchDevice';
import {WatchApp} from '../../../src/WatchApp';
import {createRecordingDevice} from '../device/recordingDevice';
import {simulatedSensors} from '../device/sensors';
import {browserViews} from '../device/views';
import {Section, Switch} from '../panel/parts';
import Movement from '../panel/sections/30-movement';
import Switches from '../panel/sections/40-switches';
import Outputs from '../panel/sections/50-outputs';
import {Simulator} from '../simulator/Simulator';
import '../panel/panel.css';

const FACE_SIZES = [192, 213, 227].map(size => [size, `${size} dp`] as const);

const simulator = new Simulator('Simulated watch');
window.simulator = simulator;

const device: WatchDevice = {
  ...createRecordingDevice(simulator),
  heartRate: simulatedSensors(simulator).heartRate,
  views: browserViews,
  onBackButton(listener) {
    const onKey = ({key}: KeyboardEvent) => key === 'Escape' && listener();
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  },
};

const frame = document.getElementById('watch') as HTMLElement;
const faceSize = simulator.remembered('faceSize', 192);
const resize = (size: number) => frame.style.setProperty('width', `${size}px`);
resize(faceSize.get());
faceSize.subscribe(resize);

createRoot(frame).render(<WatchApp device={device} />);
createRoot(document.getElementById('panel') as HTMLElement).render(
  <>
    <Section title="Wear OS watch">
      <Switch label="Face" setting={faceSize} options={FACE_SIZES} />
      <p>
        Escape is the back button. A reload kills the app and opens it again.
      </p>
    </Section>
    <Movement simulator={simulator} />
    <Switches simulator={simulator} />
    <Outputs simulator={simulator} />
  </>,
);
