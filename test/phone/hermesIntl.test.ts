import {isTimeZone, wallTimeAt} from '@stridekin/core/timeZone';

afterEach(() => jest.restoreAllMocks());

test('half past midnight stays on its day where that hour is called 24', () => {
  const {DateTimeFormat} = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale, {...options, hourCycle: 'h24'}),
    );
  expect(wallTimeAt(Date.parse('2027-01-06T23:30Z'), 'Europe/Berlin')).toBe(
    '2027-01-07T00:30:00',
  );
});

test('a zone that this phone has no name for is read as its own', () => {
  const own = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  expect(isTimeZone('Europe/Renamed')).toBe(false);
  expect(wallTimeAt(0, 'Europe/Renamed')).toBe(wallTimeAt(0, own));
});
