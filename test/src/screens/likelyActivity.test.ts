import {likelyActivity} from '../../../src/screens/record/start/likelyActivity';

const ofTypes = (...types) => types.map(type => ({type}));

test('today’s session comes before any habit', () => {
  expect(likelyActivity(ofTypes('walk'), ofTypes('run', 'run'))).toBe('walk');
});

test('yesterday’s strength work does not make a runner a lifter', () => {
  expect(likelyActivity([], ofTypes('strength', 'run', 'run'))).toBe('run');
});

test('the latest type settles a tie, and a newcomer is offered a run', () => {
  expect(likelyActivity([], ofTypes('cycle', 'walk'))).toBe('cycle');
  expect(likelyActivity([], [])).toBe('run');
});
