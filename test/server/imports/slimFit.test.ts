import FitParser from 'fit-file-parser';
import {slimFit} from '../../../server/features/imports/formats/slimFit';

function fitOf(...records) {
  const data = Buffer.from(records.join('').replaceAll(' ', ''), 'hex');
  const header = Buffer.from('\x0c\x20\0\0\0\0\0\0.FIT');
  header.writeUInt32LE(data.length, 4);
  return Buffer.concat([header, data, Buffer.alloc(2)]);
}

it('keeps times and heart rate, and drops the fields that we do not read', async () => {
  const file = fitOf(
    // Big-endian records of heart rate, cadence and a watch app's field.
    '60 00 01 0014 02 030102 040102 01 000200',
    // A message that we do not read, whose timestamp short times count from.
    '41 00 00 1700 02 fd0486 000102',
    '01 00000040 07',
    '85 96 5a beef',
    '86 97 5b beef',
  );
  const {records} = await new FitParser().parseAsync(slimFit(file));
  expect(records).toEqual([
    {timestamp: new Date('2024-01-09T13:37:09Z'), heart_rate: 150},
    {timestamp: new Date('2024-01-09T13:37:10Z'), heart_rate: 151},
  ]);
});
