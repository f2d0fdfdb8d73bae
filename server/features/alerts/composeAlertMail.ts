import type {Position} from '@stridekin/core/api/circle';
import type {InboxKind} from '@stridekin/core/api/inbox';
import {formatCoordinates, mapLink} from '@stridekin/core/circle/position';
import {headlineOf, WHAT_TO_DO} from '@stridekin/core/circle/wording';
import {formatMoment} from '@stridekin/core/dateText';
import type {Paragraph} from '../circle/circleMail';

interface AlertNews {
  kind: InboxKind;
  senderName: string;
  raisedAt: string | null;
  createdAt: string;
  position: Position | null;
  /** The reader's. */
  timeZone: string;
}

export function composeAlertMail(news: AlertNews) {
  const {kind, senderName, position, timeZone} = news;
  const subject = headlineOf(kind, senderName);
  const when = (at: string) =>
    `${formatMoment(Date.parse(at), timeZone)} (${timeZone} time)`;
  const raised = when(news.raisedAt ?? news.createdAt);

  if (kind === 'cancelled') {
    return {subject, paragraphs: [`${subject} of ${raised}.`]};
  }
  const whereabouts: Paragraph[] = position
    ? [
        `Last known position: ${formatCoordinates(position)}, taken ${when(position.at)}.`,
        {label: 'Show on a map', url: mapLink(position)},
      ]
    : ['Their phone has given no position.'];
  return {
    subject,
    paragraphs: [
      kind === 'overdue'
        ? `${senderName} expected to be back by ${raised}, and has not said that they are. Their phone may simply be off or out of range.`
        : `${senderName} asked their circle for help on ${raised}.`,
      ...whereabouts,
      WHAT_TO_DO,
      'Open the Stridekin app to tell them that you are on it.',
    ],
  };
}
