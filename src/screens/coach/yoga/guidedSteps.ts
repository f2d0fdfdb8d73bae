import type {YogaPose} from '@stridekin/core/api/yoga';
import type {GuidedStep} from '../../../tasks/recording/types';

/** A two-sided pose is ticked off once its second side has been held. */
export function guidedSteps(poses: YogaPose[]): GuidedStep[] {
  return poses.flatMap(({name, cue, seconds, drawing, otherSide}) => {
    const hold: GuidedStep = {label: name, seconds, target: cue, cue, drawing};
    if (!otherSide) {
      return {...hold, exercise: name};
    }
    return [
      {...hold, label: `${name}, left`},
      {
        ...hold,
        label: `${name}, right`,
        cue: 'Change sides.',
        drawing: otherSide,
        exercise: name,
      },
    ];
  });
}
