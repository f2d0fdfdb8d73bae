import formBody from '@fastify/formbody';
import {
  confirmDeletion,
  openDeletionLink,
  openDeletionPage,
  requestDeletionLink,
} from '@stridekin/core/api/deletionPages';
import type {FastifyError, FastifyInstance} from 'fastify';
import {toHttpError} from '../../http/errors';
import {route} from '../../http/route';
import {sendOrRefuse} from '../../mail/sendOrRefuse';
import {enforceLinkLimits} from '../auth/signInLinks';
import {closeAccount} from './closeAccount';
import {accountOfLink, createDeletionLink} from './deletionLinks';
import {deletionMail, noAccountMail} from './mails';
import {
  askForEmailPage,
  checkEmailPage,
  CONFIRMATION_WORD,
  confirmationPage,
  deletedPage,
} from './pages';

export default async function deletionPageRoutes(app: FastifyInstance) {
  const {db, settings} = app;
  await app.register(formBody);

  // A person is reading, so a refusal leads back to the first page.
  app.setErrorHandler((error: FastifyError, _request, reply) => {
    const {status, code, message} = toHttpError(error);
    if (code === 'server_error') {
      throw error;
    }
    return reply
      .status(status)
      .type('text/html')
      .send(askForEmailPage(message));
  });

  route(app, openDeletionPage, async () => askForEmailPage());

  route(app, requestDeletionLink, async ({body: {email}, request, now}) => {
    await enforceLinkLimits(db, {email, ip: request.ip}, now);
    const token = await createDeletionLink(db, email, now);
    // A mail goes either way, so that not even the wait tells which it was.
    const mail = token
      ? deletionMail(email, token, settings.publicUrl)
      : noAccountMail(email);
    await sendOrRefuse(request, mail);
    return checkEmailPage(email);
  });

  route(app, openDeletionLink, async ({query, now}) => {
    const {email} = await accountOfLink(db, query.token, now);
    return confirmationPage(email);
  });

  route(app, confirmDeletion, async ({query, body, reply, now}) => {
    const {id, email} = await accountOfLink(db, query.token, now);
    if (body.word.trim().toUpperCase() !== CONFIRMATION_WORD) {
      reply.status(400);
      const problem = `Nothing was deleted. Type the word ${CONFIRMATION_WORD}.`;
      return confirmationPage(email, problem);
    }
    await closeAccount(db, id, now);
    return deletedPage();
  });
}
