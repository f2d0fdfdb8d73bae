import type {FastifyInstance} from 'fastify';
import {StartupError} from './StartupError';

const SHUTDOWN_LIMIT_MS = 20_000;

/** Starts answering requests and working on jobs. */
export async function serve(app: FastifyInstance): Promise<string> {
  const {host, port} = app.settings;
  await app.ready();
  const address = await app
    .listen({host, port})
    .catch((error: NodeJS.ErrnoException) => {
      throw new StartupError(
        `Cannot listen on ${host}:${port} (${error.code}), so stop the program that uses it or set HOST and PORT.`,
      );
    });
  await app.jobs.start();
  return address;
}

/** Lets requests and jobs under way finish before the process ends. */
export function closeOnSignal(close: () => Promise<unknown>): void {
  let closing = false;
  const shutDown = async () => {
    // npm passes on the Ctrl-C that the terminal has already sent.
    if (closing) {
      return;
    }
    closing = true;
    setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS);
    await close();
    process.exit(0);
  };
  process.on('SIGINT', shutDown);
  process.on('SIGTERM', shutDown);
}
