import path from 'node:path';
import autoload from '@fastify/autoload';
import {systemClock} from '@stridekin/core/clock';
import {buildApp} from '../../server/app';
import type {Environment} from '../../server/environment';
import {configuredCoach} from '../../server/features/coach/chatCompletions';
import {createSmtpMailer} from '../../server/mail/smtpMailer';
import {serve} from '../../server/serve';
import {readSettings} from '../../server/settings';
import {localVerifier} from '../billing/localVerifier';
import {scriptedCoach} from '../coach/scriptedCoach';
import {startLiveRunner} from '../demo/liveRunner';
import {seedDemoAccounts} from '../demo/seedDemoAccounts';
import {openMailbox} from './mailbox';

/** The real server with its stand-ins, demo accounts and routes under /dev. */
export async function startDevServer(environment: Environment) {
  const mailbox = await openMailbox();
  const settings = readSettings({
    ...environment,
    // The /dev routes sign anyone in, so they never leave this machine.
    HOST: '127.0.0.1',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Stridekin <hello@stridekin.test>',
    PUBLIC_URL: `http://127.0.0.1:${environment.PORT}`,
  });
  const app = await buildApp(settings, {
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    coachModel: configuredCoach(environment, systemClock) ?? scriptedCoach,
    receiptVerifiers: [localVerifier],
  });
  app.get('/dev/mail', () => mailbox.mails);
  await app.register(autoload, {
    dir: path.join(__dirname, 'routes'),
    options: {prefix: '/dev'},
  });
  await seedDemoAccounts(app);
  const stopLiveRunner = await startLiveRunner(app);
  return {
    url: await serve(app),
    async close() {
      stopLiveRunner();
      await app.close();
      await mailbox.close();
    },
  };
}
