import {Piscina} from 'piscina';
import {HttpError} from '../http/errors';

/** A call of a function that `file` exports. */
export interface Task {
  file: string;
  name: string;
  args: unknown[];
}

/** Such bytes can be handed over without a copy. */
const ownsItsMemory = (result: unknown): result is Uint8Array =>
  result instanceof Uint8Array && result.length === result.buffer.byteLength;

type RefusalParts = ConstructorParameters<typeof HttpError>;

/** Between threads an error loses its class and fields, but keeps its cause. */
function packRefusal({status, code, message}: HttpError) {
  const refusal: RefusalParts = [status, code, message];
  return new Error(message, {cause: {refusal}});
}

export function unpackRefusal(error: Error): Error {
  const {refusal} = (error.cause ?? {}) as {refusal?: RefusalParts};
  return refusal ? new HttpError(...refusal) : error;
}

export async function carryOut({file, name, args}: Task) {
  try {
    const result: unknown = await require(file)[name](...args);
    return ownsItsMemory(result) ? Piscina.move(result) : result;
  } catch (error) {
    throw error instanceof HttpError ? packRefusal(error) : error;
  }
}
