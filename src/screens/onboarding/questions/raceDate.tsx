import {daysBetween} from '@stridekin/core/calendar';
import {formatDate} from '@stridekin/core/dateText';
import {isRaceType, raceDateProblem} from '@stridekin/core/plan/goals';
import {plural} from '@stridekin/core/text';
import {useMemo} from 'react';
import {Banner} from '../../../components/Banner';
import {DateField} from '../../../components/forms/DateField';
import {goalOf} from '../draft';
import type {AnswerProps, Question} from './Question';

function RaceDate({draft, today, error, onChange}: AnswerProps) {
  const date = useMemo(
    () => goalOf(draft, today)?.targetDate ?? today,
    [draft, today],
  );
  const weeks = Math.max(0, Math.floor(daysBetween(today, date) / 7));
  return (
    <>
      <DateField
        label="Race date"
        value={date}
        earliest={today}
        onChange={targetDate => onChange({targetDate})}
        hint={`${formatDate(date, 'full')}: ${plural(weeks, 'week')} to train.`}
        error={error}
      />
      {!draft.targetDate && (
        <Banner
          icon="calendar-check"
          title="No race booked?"
          message="Keep the day that we suggest, and run the distance by yourself."
        />
      )}
    </>
  );
}

/** Asked after the minutes and days, which the suggested date depends on. */
export const dateQuestion: Question = {
  title: () => 'When is race day?',
  hint: 'Your plan builds up to it, then eases off so that you arrive fresh.',
  hasField: true,
  isSkipped: ({type}) => type === 'none' || (!!type && !isRaceType(type)),
  problem: ({draft: {targetDate}, today}) =>
    targetDate && raceDateProblem(targetDate, today),
  Answer: RaceDate,
};
