import {badRequest, conflict, HttpError} from '../../http/errors';

export const invalidReceipt = () =>
  badRequest(
    'The store did not confirm this purchase. If you were charged, try Restore purchases.',
    'invalid_receipt',
  );

export const ownedByAnother = () =>
  conflict(
    'This subscription belongs to another Stridekin account. Sign in to that account to use it.',
    'purchase_taken',
  );

/** A 503, so that the phone and the store both keep the purchase and try again. */
export const storeUnavailable = (cause: string) =>
  Object.assign(
    new HttpError(
      503,
      'store_unavailable',
      'The store cannot confirm purchases just now. Try again in a moment.',
    ),
    {cause},
  );
