import {emailField} from '@stridekin/core/api/fields';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {createLink} from '../../../server/features/auth/signInLinks';

const body = z.object({email: emailField});

/** Hands out a sign-in link without the mail, for one-click accounts. */
export default async function signInRoutes(app: FastifyInstance) {
  app.post('/sign-in-link', request => {
    const {email} = body.parse(request.body);
    return createLink(app.db, email, app.services.clock.now());
  });
}
