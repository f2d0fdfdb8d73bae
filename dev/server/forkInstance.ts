import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

/** A server in a process of its own, to measure or to kill. */
export async function forkInstance(databaseUrl: string) {
  const child = fork(path.join(__dirname, 'instance.ts'), {
    execArgv: ['--require', 'tsx/cjs', '--expose-gc'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'hello@stridekin.test',
      PUBLIC_URL: 'https://stridekin.test',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    },
  });
  const exit = once(child, 'exit');

  async function nextMessage() {
    const ended = exit.then(() =>
      Promise.reject(new Error('The server ended.')),
    );
    const [message] = await Promise.race([once(child, 'message'), ended]);
    return message;
  }

  const address: string = await nextMessage();
  return {
    address,
    /** After a garbage collection. */
    memoryUsage(): Promise<NodeJS.MemoryUsage> {
      child.send('memory');
      return nextMessage();
    },
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
