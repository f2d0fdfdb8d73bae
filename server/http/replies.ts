import compress from '@fastify/compress';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';

/** Parsing a reply drops every field that its schema does not name. */
function serializerFor({schema}: {schema: z.ZodType}) {
  let compiled: z.ZodType | undefined;
  return (reply: unknown) => {
    // At first use, since compiling them all would hold up the server's start.
    compiled ??= z.compile(schema);
    return JSON.stringify(compiled.parse(reply));
  };
}

/** Must come before the routes. */
export async function encodeReplies(app: FastifyInstance): Promise<void> {
  app.setSerializerCompiler(serializerFor);
  await app.register(compress, {
    encodings: ['gzip'],
    // A smaller reply fits TCP's first flight anyway.
    threshold: 14_000,
    // Up to here, setting up a stream costs more than compressing.
    syncThreshold: 128_000,
    zlibOptions: {level: 1},
    globalDecompression: false,
  });
}
