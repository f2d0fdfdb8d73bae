import {cueOfExercise} from '@stridekin/core/plan/exerciseCues';
import {stepsOf} from '@stridekin/core/plan/steps';

test.each(['strength', 'mobility'])(
  'every step of a %s session says how it is done',
  kind => {
    const labels = stepsOf({kind, targetMin: 20}).map(step => step.label);

    expect(labels.filter(label => !cueOfExercise(label))).toEqual([]);
  },
);

test('an exercise that the athlete named has no cue', () => {
  expect(cueOfExercise('constructor')).toBeUndefined();
});
