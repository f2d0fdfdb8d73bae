import {createHash, randomBytes, randomInt} from 'node:crypto';

export function sha256(content: string | Buffer): Buffer {
  return createHash('sha256').update(content).digest();
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A code for a person to read and type. */
export function randomCode(length: number, alphabet = '0123456789'): string {
  const pick = () => alphabet.charAt(randomInt(alphabet.length));
  return Array.from({length}, pick).join('');
}
