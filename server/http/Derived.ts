import {version} from '../package.json';
import {sha256} from '../secrets';

/** An answer that need not be worked out for a caller who holds it already. */
export class Derived<Answer> {
  readonly etag: string;

  /** `sources` must hold everything that the answer depends on. */
  constructor(
    sources: string[],
    readonly workOut: () => Promise<Answer>,
  ) {
    const digest = sha256([version, ...sources].join('\n'));
    this.etag = `W/"${digest.toString('base64url')}"`;
  }
}
