import swagger from '@fastify/swagger';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {version} from '../package.json';

/** Must come before the routes, which it hears of as they are added. */
export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Stridekin API', version},
      servers: [{url: app.settings.publicUrl}],
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', {schema: {hide: true}}, () => app.swagger());
}
