import {BACK_BY_REMINDER_MS} from '@stridekin/core/circle/limits';
import {SECOND_MS} from '@stridekin/core/clock';
import {formatMoment} from '@stridekin/core/dateText';
import {useCircle} from '../../../api/circle';
import {useCircleTasks} from '../../../contexts/CircleContext';
import {useDevice} from '../../../contexts/DeviceContext';
import {useObservable} from '../../../hooks/useObservable';
import {useNow} from '../../../hooks/useTime';

export function useBackBy() {
  const {timer, cancelling} = useObservable(useCircleTasks().backBy.state);
  const listed = useCircle().data?.timerElsewhere;
  const elsewhere = listed && !cancelling.includes(listed.id) ? listed : null;
  const timeZone = useDevice().info.timeZone();
  const now = useNow(5 * SECOND_MS);
  const timeOf = (timeMs: number) => formatMoment(timeMs, timeZone, 'time');
  const isCancelling = cancelling.length > 0;
  const leftMs = (timer?.dueAt ?? Infinity) - now;

  /** One line for wherever the timer is mentioned; undefined when there is none. */
  function summarise() {
    if (!timer && elsewhere) {
      const time = timeOf(Date.parse(elsewhere.dueAt));
      return {
        label: `Back by ${time} · set on another device`,
        needsCare: false,
      };
    }
    if (!timer) {
      const label = 'Timer cancellation not delivered yet';
      return isCancelling ? {label, needsCare: true} : undefined;
    }
    const label = `Back by ${timeOf(timer.dueAt)}`;
    if (timer.hasFired || leftMs <= 0) {
      return {label: `${label} · overdue`, needsCare: true};
    }
    if (timer.confirmedDueAt !== timer.dueAt) {
      return {label: `${label} · not on the server yet`, needsCare: true};
    }
    return leftMs <= BACK_BY_REMINDER_MS
      ? {label: `${label} · need more time?`, needsCare: true}
      : {label, needsCare: false};
  }

  return {timer, elsewhere, isCancelling, leftMs, timeOf, summary: summarise()};
}
