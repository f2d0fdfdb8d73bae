import path from 'node:path';
import {MINUTE_MS} from '@stridekin/core/clock';
import type {FastifyInstance} from 'fastify';
import {Piscina} from 'piscina';
import type {Contents} from './print';

/** Lays documents out in a worker thread, so that no request or SOS waits. */
export function createPrinter(app: FastifyInstance) {
  const pool = new Piscina<Contents, Uint8Array>({
    filename: path.join(__dirname, 'printThread.js'),
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 10 * MINUTE_MS,
  });
  pool.on('error', err => app.log.error({err}, 'PDF thread failed'));
  app.addHook('onClose', () => pool.close());

  return async (contents: Contents) => Buffer.from(await pool.run(contents));
}
