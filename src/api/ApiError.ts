import {Failure} from '../tasks/Failure';

export class ApiError extends Failure {
  constructor(
    /** 0 when no answer came from our server. */
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  static unreachable(): ApiError {
    return new ApiError(
      0,
      'unreachable',
      'Stridekin cannot be reached. Check your connection and try again.',
    );
  }

  /** The same request may well succeed later. */
  get isPassing(): boolean {
    return [0, 408, 429].includes(this.status) || this.status >= 500;
  }
}
