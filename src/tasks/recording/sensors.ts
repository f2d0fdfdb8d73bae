import type {Cancel} from '@stridekin/core/clock';
import {Pedometer} from '@stridekin/core/steps/Pedometer';
import {usesGps, type Activity} from '@stridekin/core/workout/activity';
import type {Session} from '../Session';
import type {Sample} from './types';

/** Outdoors, steps are counted only to learn the athlete's stride. */
const COUNTS_STEPS: Activity[] = ['treadmill', 'run', 'walk'];

// A silent sensor shows on screen as no signal or no steps.
const carryOn = () => {};

/** Runs the sensors that an activity needs. */
export function watchSensors(
  {device, location}: Session,
  activity: Activity,
  onSample: (sample: Sample) => void,
): Cancel {
  const stops = [
    device.heartRate?.watch(
      reading => onSample({kind: 'heartRate', reading}),
      carryOn,
    ),
  ];
  if (usesGps(activity)) {
    const sinceT = device.clock.now();
    stops.push(
      // The first fix may be one that the system remembers from elsewhere.
      location.watch(fix => fix.t >= sinceT && onSample({kind: 'fix', fix})),
    );
  }
  if (COUNTS_STEPS.includes(activity)) {
    const pedometer = new Pedometer();
    stops.push(
      device.motion.watch(motion => {
        const report = pedometer.add(motion);
        if (report) {
          onSample({kind: 'steps', report});
        }
      }, carryOn),
    );
  }
  return () => stops.forEach(stop => stop?.());
}
