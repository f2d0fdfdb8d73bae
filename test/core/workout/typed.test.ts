import {
  consoleDistanceField,
  typedWorkoutSchema,
} from '@stridekin/core/workout/typed';

const form = typedWorkoutSchema({
  units: 'mi',
  timeZone: 'America/New_York',
  clock: {now: () => Date.parse('2027-03-01T15:00:00Z')},
});

const typed = fields =>
  form.safeParse({
    type: 'run',
    date: '2027-03-01',
    time: '07:30',
    hours: '',
    minutes: '90',
    seconds: '',
    distance: ' 10,0 ',
    title: '',
    ...fields,
  });

it("reads a workout in the athlete's units and time zone", () => {
  expect(typed({}).data).toMatchObject({
    startAt: '2027-03-01T12:30:00.000Z',
    movingS: 5400,
    distanceM: expect.closeTo(16_093.44),
  });
});

it.each([
  [{minutes: ''}, 'minutes', /how long/],
  [{hours: '90'}, 'hours', /48 hours/],
  [{seconds: 'ten'}, 'seconds', /digits/],
  [{distance: 'far'}, 'distance', /in miles/],
  [{distance: '100'}, 'distance', /66\.7 mph/],
  [{time: '10:01'}, 'time', /not come yet/],
])('refuses %j beside the field', (fields, field, message) => {
  expect(typed(fields).error.issues).toMatchObject([
    {path: [field], message: expect.stringMatching(message)},
  ]);
});

it.each([
  ['5,0', 5000],
  ['.5', 500],
  ['0', undefined],
  ['5000', undefined],
])('reads a console distance of "%s" km as %s m', (text, metres) => {
  expect(consoleDistanceField('km').safeParse(text).data).toBe(metres);
});
