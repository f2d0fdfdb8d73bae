import {systemClock} from '@stridekin/core/clock';
import {buildApp} from './app';
import {configuredVerifiers} from './features/billing/configuredVerifiers';
import {configuredCoach} from './features/coach/chatCompletions';
import {createSmtpMailer} from './mail/smtpMailer';
import {closeOnSignal, serve} from './serve';
import {readSettings} from './settings';
import {exitOnStartupError} from './StartupError';

async function main() {
  const settings = readSettings(process.env);
  const app = await buildApp(settings, {
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    coachModel: configuredCoach(process.env, systemClock),
    receiptVerifiers: configuredVerifiers(process.env, fetch),
  });
  closeOnSignal(() => app.close());
  await serve(app);
}

main().catch(exitOnStartupError);
