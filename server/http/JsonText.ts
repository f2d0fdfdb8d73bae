import {sha256} from '../secrets';

/** An answer that is JSON already. A caller who holds it is not sent it again. */
export class JsonText {
  readonly etag: string;

  constructor(readonly text: string) {
    this.etag = `W/"${sha256(text).toString('base64url')}"`;
  }
}
