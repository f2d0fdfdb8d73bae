import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

function zoneWhereItIsMorning() {
  const hoursBehind = ((new Date().getUTCHours() - 10 + 36) % 24) - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

export default async function startStack() {
  const timeZone = zoneWhereItIsMorning();
  process.env.TEST_TIME_ZONE = timeZone;
  const stack = fork(path.join(__dirname, 'stack.ts'), {
    execArgv: ['--import', 'tsx'],
    // React reports misuse on the console only in its development build.
    env: {
      ...process.env,
      TZ: timeZone,
      NODE_ENV: 'development',
      FASTIFY_AUTOLOAD_TYPESCRIPT: '1',
    },
  });
  const exited = once(stack, 'exit');
  const [url] = await Promise.race([once(stack, 'message'), exited]);
  if (typeof url !== 'string') {
    throw new Error('The server or the app did not start; see above.');
  }
  process.env.PLAYWRIGHT_TEST_BASE_URL = url;
  return async () => {
    stack.disconnect();
    await exited;
  };
}
