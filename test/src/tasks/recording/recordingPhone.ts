import {moveBy} from '@stridekin/core/track/geo';
import {previewUpload} from '../../../../src/api/workoutWrites';
import {createAnnouncer} from '../../../../src/tasks/recording/Announcer';
import {createRecorder} from '../../../../src/tasks/recording/Recorder';
import {Session} from '../../../../src/tasks/Session';
import {MemoryStorage} from '../../../support/MemoryStorage';
import {createTestDevice, settle} from '../../../support/testDevice';

export const BERLIN = {lat: 52.52, lon: 13.4};
export const SIX_MINUTE_PACE = 1000 / 360;
const MOTION_HZ = 50;

/** The app's recording tasks on a test device, carried due north. */
export async function openApp(device = createTestDevice(), northM = 0) {
  const session = new Session(device, 'ana');
  await session.outbox.load();
  const recorder = session.task(createRecorder);
  const announcer = session.task(createAnnouncer);
  const said = [];
  const speech = {say: sentence => said.push(sentence), silence() {}};
  announcer.configure({units: 'km', speech, vibration: device.vibration});
  await recorder.ready;

  function shake(stepsAMinute) {
    for (let index = 1; index <= MOTION_HZ; index++) {
      const t = device.clock.now() - 1000 + (index * 1000) / MOTION_HZ;
      const phase = (2 * Math.PI * stepsAMinute * t) / 60_000;
      device.motion.emit({t, x: 0, y: 9.81 + 8 * Math.sin(phase), z: 0});
    }
  }

  return {
    device,
    session,
    recorder,
    announcer,
    speech,
    said,
    live: () => recorder.live.get(),

    async move(seconds, {speedMps = SIX_MINUTE_PACE, stepsAMinute = 0} = {}) {
      for (let second = 0; second < seconds; second++) {
        device.clock.advance(1000);
        northM += speedMps;
        const place = moveBy(BERLIN, {east: 0, north: northM});
        device.location.emit({
          ...place,
          t: device.clock.now(),
          altM: 40,
          accuracyM: 5,
        });
        if (stepsAMinute > 0) {
          shake(stepsAMinute);
        }
        await settle();
      }
    },

    /** What the outbox holds, as `{workout, route}`. */
    saved: () =>
      session.outbox.writes
        .get()
        .filter(write => write.method === 'POST')
        .map(write => previewUpload(write.request.body)),

    storedKeys: () => session.shelf.within('recording').keys(),

    async killAndReopen(afterMs = 0) {
      await settle();
      const storage = new MemoryStorage(device.storage.values);
      session.stop();
      device.clock.jump(afterMs);
      return openApp(createTestDevice({storage, clock: device.clock}), northM);
    },
  };
}

export async function startRecording(request = {activity: 'run'}, options?) {
  const app = await openApp();
  await app.recorder.start(request, options);
  return app;
}
