import type {AlertReport} from '@stridekin/core/api/alerts';
import {describeReach} from '@stridekin/core/circle/alertStatus';
import type {BannerTone} from '../../../components/Banner';
import type {OwnSos} from '../../../tasks/circle/SosSender';

/** What this phone knows of an alert, apart from the server's report. */
export type LocalStage = OwnSos['stage'] | 'cancelling' | undefined;

interface SosDescription {
  tone: BannerTone;
  title: string;
  message: string;
}

const ON_THE_PHONE = {
  unsent: {
    tone: 'warning',
    title: 'Not delivered yet',
    message:
      'Trying again every 15 seconds for 10 minutes. If you can, call for help.',
  },
  givenUp: {
    tone: 'problem',
    title: 'Not delivered',
    message:
      'There was no connection for 10 minutes. Send it again, or call for help.',
  },
  cancelling: {
    tone: 'warning',
    title: 'Cancellation not delivered yet',
    message:
      'Anyone who got the alert is told as soon as this phone has a connection.',
  },
} satisfies Record<string, SosDescription>;

function describeReport({status, recipients}: AlertReport): SosDescription {
  const isEmpty = recipients.length === 0;
  switch (status) {
    case 'sent':
      return {
        tone: 'good',
        title: 'Circle notified, emergency services not called',
        message:
          'It is on the phone of everyone below, who may not have seen it yet.',
      };
    case 'partial':
      return {
        tone: 'warning',
        title: describeReach(recipients),
        message:
          'An email may go unread. The rest are reached when they open the app.',
      };
    case 'sending':
      return {
        tone: 'warning',
        title: 'No one reached yet',
        message: 'The server has your alert and is passing it on.',
      };
    case 'failed':
      return {
        tone: 'problem',
        title: 'No one was reached',
        message: isEmpty
          ? 'Your circle is empty. Call for help.'
          : 'Call for help.',
      };
    case 'cancelled':
      return {
        tone: 'info',
        title: 'Alert cancelled',
        message: isEmpty
          ? 'No one was alerted.'
          : 'Your circle is told in the app and by email.',
      };
  }
}

/** Claims no more than has been confirmed. */
export function describeSos(
  stage: LocalStage,
  report?: AlertReport,
): SosDescription | undefined {
  if (stage && stage !== 'stored') {
    return ON_THE_PHONE[stage];
  }
  if (report) {
    return describeReport(report);
  }
  return (
    stage && {
      tone: 'warning',
      title: 'Delivery not confirmed',
      message:
        'The server has your alert, but this phone has not heard who was reached.',
    }
  );
}
