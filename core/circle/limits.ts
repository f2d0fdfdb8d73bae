import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../clock';

/** Members and pending invites together. */
export const CIRCLE_SIZE = 10;
export const INVITE_LIFETIME_DAYS = 14;
export const MESSAGE_LENGTH = 280;

export const LONGEST_RECONNECT_WAIT_MS = 30 * SECOND_MS;

export const POSITION_INTERVAL_MS = 30 * SECOND_MS;
export const STALE_AFTER_MS = 5 * MINUTE_MS;
export const LONGEST_SHARE_MS = 12 * HOUR_MS;

export const SOS_HOLD_MS = 3 * SECOND_MS;
export const SOS_RETRY_MS = 15 * SECOND_MS;
export const SOS_GIVE_UP_MS = 10 * MINUTE_MS;
/** After this, an uncancelled alert is found only in the inbox. */
export const ALERT_OPEN_MS = DAY_MS;

export const BACK_BY_REMINDER_MS = 5 * MINUTE_MS;
