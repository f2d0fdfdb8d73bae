import type {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {badRequest, HttpError} from './errors';

export const MEGABYTE = 1024 * 1024;
const MULTIPART_WRAPPING_BYTES = 16 * 1024;

const noFile = () =>
  badRequest('Send one whole file as the multipart part named "file".');

/**
 * Hands an upload's stream to `store`. A body that announces too great a size
 * is refused before it is read.
 */
export async function streamUpload<Stored>(
  request: FastifyRequest,
  limitBytes: number,
  store: (stream: Readable) => Promise<Stored>,
): Promise<{name: string; content: Stored}> {
  const tooLarge = () =>
    new HttpError(
      413,
      'too_large',
      `The file is larger than ${limitBytes / MEGABYTE} MB.`,
    );
  const announced = Number(request.headers['content-length']);
  if (announced > limitBytes + MULTIPART_WRAPPING_BYTES) {
    throw tooLarge();
  }
  const part = await request
    .file({limits: {files: 1, fields: 10, fileSize: limitBytes}})
    .catch(() => undefined);
  if (part?.fieldname !== 'file' || part.file.destroyed) {
    throw noFile();
  }
  const content = await store(part.file).catch(error => {
    throw part.file.errored === error ? noFile() : error;
  });
  if (part.file.truncated) {
    throw tooLarge();
  }
  return {name: part.filename ?? '', content};
}

export function readUpload(request: FastifyRequest, limitBytes: number) {
  return streamUpload(request, limitBytes, buffer);
}

/** `fileName` must be our own wording, never a user's text. */
export function offerDownload(reply: FastifyReply, fileName: string): void {
  reply.header('content-disposition', `attachment; filename="${fileName}"`);
}
