export const DELETION_REMOVES =
  'Your workouts and routes, plans, check-ins, coach messages, circle, stories and photos are removed for good. Events that you organise pass to another participant. Anyone you watch over can no longer alert you, so tell them first.';

export const BILLING_GOES_ON =
  'Deleting your account does not cancel a subscription. The App Store or Google Play goes on charging you until you cancel it there.';
