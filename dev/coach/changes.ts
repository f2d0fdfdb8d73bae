import type {CoachAnswer} from '@stridekin/core/coach/answer';
import type {BriefSession} from '@stridekin/core/coach/brief';
import {dayName} from '@stridekin/core/coach/proposals';
import {
  daysNamed,
  nothingPlanned,
  phraseFor,
  sessionMeant,
  when,
  type Asked,
} from './reading';

const skipping = (session: BriefSession, opening: string): CoachAnswer => ({
  text: `${opening} One missed session costs very little, and there is no need to make it up.`,
  suggestion: {action: 'skip', session: session.name},
});

export function skip(asked: Asked): CoachAnswer | string {
  const [day] = daysNamed(asked);
  const session = sessionMeant(asked, day);
  if (!session) {
    return nothingPlanned(asked, day);
  }
  const what = `${phraseFor(session)} ${when(session.date, asked.today)}`;
  return skipping(session, `You can skip your ${what}.`);
}

export function ease(asked: Asked): CoachAnswer | string {
  const [day] = daysNamed(asked);
  const session = sessionMeant(asked, day) ?? sessionMeant(asked, undefined);
  if (!session) {
    return nothingPlanned(asked, day);
  }
  const what = `${phraseFor(session)} ${when(session.date, asked.today)}`;
  if (!session.canBeEased) {
    return skipping(session, `Your ${what} is as easy as it gets, so rest.`);
  }
  return {
    text: `Let’s take the edge off your ${what}. A gentler session keeps the habit going while you recover.`,
    suggestion: {action: 'ease', session: session.name},
  };
}

export function move(asked: Asked): CoachAnswer | string {
  const days = daysNamed(asked);
  const namesOnlyTarget =
    days.length === 1 && /\b(move|swap)\b.* to /.test(asked.question);
  const [day, wanted] = namesOnlyTarget ? [undefined, days[0]] : days;
  const session = sessionMeant(asked, day);
  if (!session) {
    return nothingPlanned(asked, day);
  }
  const what = phraseFor(session);
  const toDate = wanted ?? session.goodDays[0];
  if (!toDate) {
    return skipping(session, `No free day nearby suits your ${what}.`);
  }
  const newDay = when(toDate, asked.today);
  return {
    text: session.goodDays.includes(toDate)
      ? `Your ${what} fits ${newDay}, and that still leaves you time to recover around it.`
      : `You can do your ${what} ${newDay}, though it is not the day I would pick. Keep it gentle if your legs are tired.`,
    suggestion: {action: 'swap', session: session.name, toDay: dayName(toDate)},
  };
}
