import fc from 'fast-check';
import {serverForThisFile} from '../../support/testServer';

const server = serverForThisFile();

const moments = fc
  .sample(fc.integer({min: 0, max: Date.UTC(2200, 0)}), {seed: 1, numRuns: 200})
  .concat([0, 100, 120, 1000])
  .map(time => new Date(time).toISOString());

test.each(['UTC', 'Europe/London', 'Asia/Kolkata', 'America/St_Johns'])(
  'a database in %s gives back each moment as it was written',
  async zone => {
    const client = await server.app.pool.connect();
    await client.query(`set time zone '${zone}'`);
    const {rows} = await client.query(
      "select unnest($1::timestamptz[]) + interval '999 microseconds' as late, unnest($1) as exact",
      [moments],
    );
    client.release(true);
    expect(rows).toEqual(moments.map(exact => ({late: exact, exact})));
  },
);
