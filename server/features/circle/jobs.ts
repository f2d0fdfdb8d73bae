import type {FastifyInstance} from 'fastify';
import {INVITE_MAIL, sendInviteMail} from './inviteMail';
import {forgetOldCircleRecords} from './retention';

export default async function circleJobs({
  db,
  jobs,
  services,
}: FastifyInstance) {
  const {clock, mailer} = services;
  jobs.handle(INVITE_MAIL, ({linkId}) => sendInviteMail(db, mailer, linkId));
  jobs.hourly('forget_old_circle_records', () =>
    forgetOldCircleRecords(db, clock.now()),
  );
}
