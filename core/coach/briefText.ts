import {formatDate, formatDateRange} from '../dateText';
import {UNIT_NAMES} from '../units';
import type {Brief, BriefPlan, BriefSession} from './brief';
import {dayName, DAYS_AHEAD} from './proposals';

type Line = string | false | null | undefined;

const given = (lines: Line[]) => lines.flatMap(line => line || []);

const section = (heading: string, items: string[]) =>
  items.length > 0 ? [`${heading}:`, ...items.map(item => `- ${item}`)] : [];

function sessionLine(session: BriefSession): string {
  const {name, minutes, status, how, change, goodDays} = session;
  return given([
    `"${name}": ${minutes} min, ${status}`,
    how,
    change && `was ${change.was} (${change.why})`,
    goodDays.length > 0 &&
      `could move to ${goodDays.slice(0, 2).map(dayName).join(' or ')}`,
  ]).join('; ');
}

function planLines(plan: BriefPlan): Line[] {
  const {injury, paces} = plan;
  return [
    `Goal: ${plan.goal}`,
    injury &&
      `Injured since ${dayName(injury.since)}. Area, in the athlete's words: ${JSON.stringify(injury.area ?? 'not given')}`,
    `Readiness today: ${plan.readiness ?? 'no check-in yet'}`,
    plan.phase && `Phase: ${plan.phase}`,
    `Outlook: ${plan.outlook}`,
    plan.forecast && `Race forecast: ${plan.forecast}`,
    `Paces: ${paces?.ranges.join(', ') ?? 'unknown, so describe effort in words'}`,
    ...section(
      `Sessions today and in the next ${DAYS_AHEAD} days (other days are rest)`,
      plan.sessions.map(sessionLine),
    ),
  ];
}

/** The brief as lines of text. Those that matter least come last. */
export function briefLines(brief: Brief): string[] {
  const {plan, review, lookBackDays} = brief;
  const lines = given([
    `Today: ${formatDate(brief.today, 'full')}`,
    `Units: ${UNIT_NAMES[brief.units].many}`,
    ...(plan ? planLines(plan) : ['Goal: none set, so there is no plan']),
    review &&
      `Review of ${formatDateRange(review.first, review.last)}: ${[...review.findings, review.focus].join(' ')}`,
    brief.workouts.length === 0 &&
      `No workouts in the last ${lookBackDays} days`,
    ...section(`Weekly totals in the last ${lookBackDays} days`, brief.weeks),
    ...section('Latest workouts', brief.workouts),
  ]);
  return lines.map(line => line.replace(/ · /g, ', '));
}
