import {SWEEP_MS} from '../../../server/features/socket/Sweep';
import {eventually} from '../../support/circle';
import {serverForThisFile} from '../../support/testServer';

const listen = app => app.listen({host: '127.0.0.1', port: 0});

/** Two listening instances, `here` and `there`, on one database and clock. */
export function twoInstancesForThisFile() {
  const server = Object.assign(serverForThisFile(), {
    here: '',
    there: '',

    /** Lets sweeps pass until the check holds. */
    sweepUntil: check =>
      eventually(() => {
        server.clock.advance(SWEEP_MS);
        return check();
      }),

    async mailTo(user) {
      await server.app.jobs.runQueued();
      return server.mailer.sent.filter(
        mail => mail.to === user.email && !mail.subject.startsWith('Sign in'),
      );
    },

    untilListening: () =>
      eventually(async () => {
        const {rowCount} = await server.app.pool.query(
          `select from pg_stat_activity where datname = current_database()
            and query = 'listen circle' and state = 'idle'`,
        );
        expect(rowCount).toBe(2);
      }),
  });

  beforeAll(async () => {
    server.here = await listen(server.app);
    server.there = await listen(await server.addInstance());
    await server.untilListening();
  });
  return server;
}
