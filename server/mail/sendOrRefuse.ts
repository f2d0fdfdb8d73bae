import type {FastifyRequest} from 'fastify';
import {HttpError} from '../http/errors';
import type {Mail} from './Mailer';

/** For a mail that the caller is waiting for: a failure fails the request. */
export async function sendOrRefuse(request: FastifyRequest, mail: Mail) {
  try {
    await request.server.services.mailer.send(mail);
  } catch (error) {
    // A mail server's own words may quote the address, so only the code is kept.
    const {code} = error as NodeJS.ErrnoException;
    request.log.error({code}, 'mail was not accepted; check SMTP_URL');
    throw new HttpError(
      503,
      'mail_failed',
      'We could not send the email. Check the address and try again.',
    );
  }
}
