import pg from 'pg';

const {DATE, INT8, NUMERIC, TIMESTAMPTZ} = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

const IN_UTC = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d{0,3})\d*\+00$/;

/** Text that is in UTC already is only respelt, which spares each row a Date. */
function toIsoText(timestamp: string): string {
  const [, date, time, fraction = ''] = IN_UTC.exec(timestamp) ?? [];
  return date
    ? `${date}T${time}.${fraction.padEnd(3, '0')}Z`
    : parseTimestamp(timestamp).toISOString();
}

// Left alone, pg shifts a DATE into the local zone and returns sums as text.
export const columnTypes = new pg.TypeOverrides();
columnTypes.setTypeParser(DATE, text => text);
columnTypes.setTypeParser(INT8, Number);
columnTypes.setTypeParser(NUMERIC, Number);
columnTypes.setTypeParser(TIMESTAMPTZ, toIsoText);
