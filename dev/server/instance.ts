import {systemClock} from '@stridekin/core/clock';
import {buildApp} from '../../server/app';
import {serve} from '../../server/serve';
import {readSettings} from '../../server/settings';
import {exitOnStartupError} from '../../server/StartupError';

/** The entry point of `forkInstance`: the real server, with its mail dropped. */
async function main() {
  const app = await buildApp(readSettings(process.env), {
    clock: systemClock,
    mailer: {send: async () => {}},
  });
  process.on('disconnect', () => process.exit());
  process.on('message', () => {
    globalThis.gc?.();
    process.send?.(process.memoryUsage());
  });
  process.send?.(await serve(app));
}

main().catch(exitOnStartupError);
