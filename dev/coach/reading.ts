import {datesFrom, daysBetween, type LocalDate} from '@stridekin/core/calendar';
import type {BriefPlan, BriefSession} from '@stridekin/core/coach/brief';
import {formatDate} from '@stridekin/core/dateText';

export interface Asked {
  /** In lower case. */
  question: string;
  plan: BriefPlan;
  today: LocalDate;
}

const NEAR_DAYS = ['today', 'tomorrow'];

/** "today", "tomorrow" or "on Sunday". */
export function when(date: LocalDate, today: LocalDate): string {
  const days = daysBetween(today, date);
  const weekday = formatDate(date, 'weekdayLong');
  return NEAR_DAYS[days] ?? `${days < 7 ? 'on' : 'next'} ${weekday}`;
}

/** "28-minute long run". */
export function phraseFor({minutes, title}: BriefSession): string {
  const noun = /run|walk/i.test(title) ? title : `${title} session`;
  return `${minutes}-minute ${noun.toLowerCase()}`;
}

/** The days that the question names, in its order. */
export function daysNamed({question, today}: Asked): LocalDate[] {
  const week = datesFrom(today, 7);
  const namesOf = (date: LocalDate) => [
    NEAR_DAYS[daysBetween(today, date)],
    formatDate(date, 'weekday').toLowerCase(),
    formatDate(date, 'weekdayLong').toLowerCase(),
  ];
  return question
    .split(/\W+/)
    .flatMap(word => week.filter(date => namesOf(date).includes(word)));
}

/** The open session that is named by its day or its kind, or else the next. */
export function sessionMeant(asked: Asked, day: LocalDate | undefined) {
  const open = asked.plan.sessions.filter(
    session => session.isOpen && (!day || session.date === day),
  );
  const named = open.find(({title}) =>
    asked.question.includes(title.toLowerCase()),
  );
  return named ?? open.find(session => session.how) ?? open[0];
}

export function nothingPlanned({today}: Asked, day: LocalDate | undefined) {
  return `You have nothing left to do ${day ? when(day, today) : 'in the next week'}, so enjoy the rest.`;
}
