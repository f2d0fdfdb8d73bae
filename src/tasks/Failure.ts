/** A failure that we expect. Its message says what happened and what to do. */
export class Failure extends Error {}

export function messageOf(error: unknown): string {
  return error instanceof Failure
    ? error.message
    : 'That did not work. Please try again.';
}
