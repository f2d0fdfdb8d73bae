import {typedDetailsSchema} from '@stridekin/core/account/typedDetails';

const read = fields =>
  typedDetailsSchema(2027).safeParse({
    displayName: 'Ana',
    birthYear: '',
    maxHr: '',
    ...fields,
  });

test('details are read as people type them, and empty figures are cleared', () => {
  expect(
    read({displayName: ' Ana ', birthYear: ' 1985', maxHr: ' '}).data,
  ).toEqual({
    displayName: 'Ana',
    birthYear: 1985,
    maxHr: null,
  });
  expect(read({maxHr: '185,0'}).data.maxHr).toBe(185);
});

test.each([
  [{displayName: '  '}, 'Your name cannot be empty.'],
  [{birthYear: '85'}, 'Enter your year of birth, such as 1985.'],
  [{birthYear: 'May'}, 'Enter your year of birth, such as 1985.'],
  [{birthYear: '2030'}, 'Enter a year before 2027.'],
  [{maxHr: '0'}, 'Maximum heart rate must be between 100 and 230.'],
  [{maxHr: 'high'}, 'Maximum heart rate must be between 100 and 230.'],
])('%j is refused with its reason', (fields, message) => {
  expect(read(fields).error.issues[0].message).toBe(message);
});
