import {remindersFor} from '@stridekin/core/account/reminders';
import {useCallback, useEffect} from 'react';
import {usePlan} from '../../../api/plan';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useSession} from '../../../contexts/SessionContext';
import {useOnForeground} from '../../../hooks/useOnForeground';
import {useToday} from '../../../hooks/useTime';
import {createReminderSchedule} from '../../../tasks/reminders/ReminderSchedule';

/** Draws nothing. Keeps the reminders in step with the plan and the settings. */
export function SessionReminders() {
  const session = useSession();
  const {reminderTime, units} = useAthlete();
  const {data} = usePlan();
  const plan = reminderTime === null ? null : data;
  const today = useToday();

  const update = useCallback(() => {
    // Until the plan is known, what was scheduled earlier stands.
    if (plan !== undefined) {
      const timeZone = session.device.info.timeZone();
      const settings = {reminderTime, timeZone, units};
      const reminders = plan ? remindersFor(plan, settings, today) : [];
      session.task(createReminderSchedule).set(reminders);
    }
  }, [plan, reminderTime, session, today, units]);

  useEffect(update, [update]);
  useOnForeground(update);
  return null;
}
