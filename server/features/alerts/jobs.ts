import type {FastifyInstance} from 'fastify';
import {ALERT_MAIL, sendAlertMail} from './alertMails';

export default async function alertJobs(app: FastifyInstance) {
  const {db, jobs, log} = app;
  const {clock, mailer} = app.services;

  // All at once, so that one slow or refused address holds up no other.
  jobs.handle(ALERT_MAIL, async ({itemIds}) => {
    const send = (itemId: string) =>
      sendAlertMail(db, mailer, itemId, clock.now()).catch(err =>
        log.error({err}, 'alert mail failed, and will be tried again'),
      );
    await Promise.all(itemIds.map(send));
  });
}
