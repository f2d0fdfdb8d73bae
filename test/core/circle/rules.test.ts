import {alertStatus, describeReach} from '@stridekin/core/circle/alertStatus';
import {nextMomentAt} from '@stridekin/core/circle/backBy';
import {
  isStale,
  newerPosition,
  positionIn,
} from '@stridekin/core/circle/position';
import {audienceInWords} from '@stridekin/core/circle/wording';
import {HOUR_MS, isoAt, MINUTE_MS} from '@stridekin/core/clock';
import fc from 'fast-check';

const SEEDED = {seed: 5, numRuns: 300};
const NOW = Date.parse('2027-03-01T10:06:00Z');

const recipient = fc.record({reached: fc.boolean(), emailed: fc.boolean()});
const takenAt = at => positionIn({lat: 52, lon: 13, at}, NOW);

test('an alert is called sent only when there are members and all are reached', () => {
  fc.assert(
    fc.property(
      fc.array(recipient, {maxLength: 4}),
      fc.nat(HOUR_MS),
      (recipients, ageMs) => {
        const status = alertStatus({recipients, ageMs, cancelled: false});
        const reached = recipients.filter(each => each.reached).length;
        expect(status === 'sent').toBe(
          reached > 0 && reached === recipients.length,
        );
      },
    ),
    SEEDED,
  );
});

test('an alert that reached no one has failed at ten minutes', () => {
  const recipients = [{reached: false, emailed: false}];
  const statusAt = ageMs => alertStatus({recipients, ageMs, cancelled: false});

  expect(statusAt(10 * MINUTE_MS - 1)).toBe('sending');
  expect(statusAt(10 * MINUTE_MS)).toBe('failed');
});

test('being emailed is counted apart from being reached', () => {
  expect(
    describeReach([
      {reached: true, emailed: true},
      {reached: false, emailed: true},
      {reached: false, emailed: false},
    ]),
  ).toBe('1 of 3 reached, 1 emailed only');
});

test('the newest fix is kept in whatever order fixes arrive', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(HOUR_MS), {minLength: 1}), ages => {
      const kept = ages.map(age => takenAt(NOW - age)).reduce(newerPosition);
      expect(kept.at).toBe(isoAt(NOW - Math.min(...ages)));
    }),
    SEEDED,
  );
});

test('a fix keeps its age however wrong the sender’s clock is', () => {
  fc.assert(
    fc.property(fc.integer(), fc.nat(HOUR_MS), (errorMs, ageMs) => {
      const sentAt = NOW + errorMs;
      const position = positionIn(
        {lat: 0, lon: 13, sentAt, at: sentAt - ageMs},
        NOW,
      );
      expect(position.at).toBe(isoAt(NOW - ageMs));
    }),
    SEEDED,
  );
});

test('a position is stale once it is over five minutes old', () => {
  expect(isStale(takenAt(NOW - 5 * MINUTE_MS), NOW)).toBe(false);
  expect(isStale(takenAt(NOW - 5 * MINUTE_MS - 1), NOW)).toBe(true);
});

test.each([
  ['2027-03-01T16:00Z', '18:30', '2027-03-01T17:30Z'],
  ['2027-03-01T22:30Z', '00:15', '2027-03-01T23:15Z'],
  ['2027-03-27T22:00Z', '06:00', '2027-03-28T04:00Z'],
])('at %s, back by %s in Berlin means %s', (now, time, due) => {
  expect(nextMomentAt(time, Date.parse(now), 'Europe/Berlin')).toBe(
    Date.parse(due),
  );
});

test.each([
  [[], 'no one yet'],
  [['Ben Okafor', 'Rosa Moreno'], 'Ben and Rosa'],
  [['Bartholomew Smythe', 'Maximiliana Roth', 'Rosa'], '3 people'],
])('sharing with %j is "with %s", and leaves no one out', (names, words) => {
  expect(audienceInWords(names)).toBe(words);
});
