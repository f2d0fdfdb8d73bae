import type {InboxItem, InboxKind} from '../api/inbox';
import {listInWords, plural} from '../text';

export const NO_EMERGENCY_SERVICES = 'Emergency services are not contacted.';

export const WHAT_TO_DO = `${NO_EMERGENCY_SERVICES} Try to reach them, and call for help yourself if you think that they are in danger.`;

const HEADLINES: Record<InboxKind, (name: string) => string> = {
  sos: name => `${name} sent an SOS`,
  overdue: name => `${name} is not back on time`,
  cancelled: name => `${name} cancelled the alert`,
  responding: name => `${name} is on it`,
  timerFired: () => 'Your back-by time has passed',
  invite: name => `${name} invited you to their circle`,
  joined: name => `${name} joined your circle`,
  left: name => `${name} left your circle`,
  message: name => name,
};

/** The same line heads an inbox row, its notification and its mail. */
export const headlineOf = (kind: InboxKind, name: string) =>
  HEADLINES[kind](name.replace(/\s+/g, ' '));

const DETAILS: Record<InboxKind, string> = {
  sos: NO_EMERGENCY_SERVICES,
  overdue: NO_EMERGENCY_SERVICES,
  cancelled: 'They no longer ask for help.',
  responding: 'They have seen your alert.',
  timerFired: 'Your timer has raised an alert. Cancel it if you are safe.',
  invite: 'Accept to see their live location and get their alerts.',
  joined: 'They now get your alerts.',
  left: 'They no longer get your alerts.',
  message: '',
};

export const detailOf = (item: InboxItem) => item.text ?? DETAILS[item.kind];

const LONGEST_AUDIENCE = 24;

/** First names, or a count where a small screen would cut some of them off. */
export function audienceInWords(names: string[] | undefined): string {
  if (!names?.length) {
    return names ? 'no one yet' : 'your circle';
  }
  const list = listInWords(names.map(name => name.replace(/\s.*/, '')));
  return list.length > LONGEST_AUDIENCE
    ? plural(names.length, 'person', 'people')
    : list;
}
