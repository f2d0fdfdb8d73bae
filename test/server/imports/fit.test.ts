import {readFit} from '../../../server/features/imports/formats/fit';
import {readAll, readOne} from './readFiles';
import {run, toFit} from './workoutFiles';

function fitOf(...records) {
  const data = Buffer.from(records.join('').replaceAll(' ', ''), 'hex');
  const header = Buffer.from('\x0c\x20\0\0\0\0\0\0.FIT');
  header.writeUInt32LE(data.length, 4);
  return Buffer.concat([header, data, Buffer.alloc(2)]);
}

it("reads short times and big-endian fields, and passes over an app's", () => {
  const file = fitOf(
    // Big-endian records of heart rate, distance and a watch app's field.
    '60 00 01 0014 02 030102 050486 01 030200',
    // A message that we do not read, whose timestamp short times count from.
    '41 00 00 1700 02 fd0486 000102',
    '01 00000040 07',
    '9f 96 00000064 beef',
    '81 ff 000003e8 beef',
  );
  expect(readFit(file)[0].stretches).toEqual([
    [
      {t: Date.parse('2024-01-09T13:37:35Z'), hr: 150, distanceM: 1},
      {t: Date.parse('2024-01-09T13:37:37Z'), distanceM: 10},
    ],
  ]);
});

it('saves the run of a watch that died before closing its file', async () => {
  const whole = toFit(run());
  const file = whole.subarray(0, whole.length / 2);
  file.writeUInt32LE(0, 4);
  const {distanceM} = await readOne(file);
  expect(Math.abs(distanceM - 2500)).toBeLessThan(50);
});

it('refuses records that follow no definition', async () => {
  await expect(readAll(fitOf('03 96'))).rejects.toThrow(/FIT records/);
});
