import {
  addDays,
  datesFrom,
  daysBetween,
  type LocalDate,
} from '@stridekin/core/calendar';
import {formatDate} from '@stridekin/core/dateText';
import {
  between,
  cardioMinutes,
  isCardio,
  isDemanding,
} from '@stridekin/core/plan/sessions';
import type {PlannedSession} from '@stridekin/core/plan/types';
import {weekOn} from '@stridekin/core/plan/weeks';
import {
  goalLine,
  headlineOf,
  PHASE_NAMES,
  summaryOf,
  weekName,
} from '@stridekin/core/plan/wording';
import {formatMinutes} from '@stridekin/core/units';
import type {PlanContents} from './contents';
import {columnOf, INK, inset, Paper, type Box} from './layout/Paper';

const WEEKDAYS_HEIGHT = 16;
const WEEK_HEIGHT = 73;
const WEEK_LABEL_WIDTH = 68;
const TICK_BOX = 7;
const LEGEND = 'Amber days are hard or long. A tick is done, a stroke skipped.';

const dayBox = (strip: Box, index: number) =>
  inset(columnOf(strip, index, 7, WEEK_LABEL_WIDTH), 1.5);

/** A line may not break between a number and its unit, or inside "/km". */
const keptTogether = (text: string) =>
  text.replace(/(?<=\d|\bh) (?=[\dhms/])/g, '\u00a0').replace('/', '/\u2060');

function drawWeekdays(paper: Paper, firstDay: LocalDate) {
  const strip = paper.take(WEEKDAYS_HEIGHT);
  datesFrom(firstDay, 7).forEach((date, index) => {
    const name = formatDate(date, 'weekdayLong');
    paper.write(name, dayBox(strip, index), {bold: true, align: 'center'});
  });
}

function drawTickBox({pdf}: Paper, {x, y}: Box, {status}: PlannedSession) {
  pdf.save().translate(x, y + 2.2);
  pdf.lineWidth(0.6).rect(0, 0, TICK_BOX, TICK_BOX);
  pdf.fillAndStroke(INK.white, INK.muted);
  if (status === 'done') {
    pdf.lineWidth(1.3).path('M 1.3 3.6 L 3 5.4 L 5.9 1.4').stroke(INK.navy);
  } else if (status === 'skipped') {
    pdf.path(`M 0 ${TICK_BOX} L ${TICK_BOX} 0`).stroke(INK.muted);
  }
  pdf.restore();
}

function drawDay(
  paper: Paper,
  box: Box,
  date: LocalDate,
  {plan, sessions, paces, units}: PlanContents,
) {
  const ofDay = between(sessions, date).filter(each => each.kind !== 'rest');
  const isRace = date === plan.goal.targetDate;
  if (isRace) {
    paper.fill(box, INK.navy, 4);
  } else if (ofDay.length > 0) {
    paper.fill(box, ofDay.some(isDemanding) ? INK.amber : INK.row, 4);
  }
  paper.pdf.roundedRect(box.x, box.y, box.width, box.height, 4);
  paper.pdf.lineWidth(0.5).stroke(INK.rule);

  const line = inset(box, 4, 3);
  const quiet = {size: 7, color: isRace ? INK.white : INK.muted};
  line.y = paper.write(formatDate(date, 'short'), line, quiet);
  if (isRace) {
    paper.write('Race day', line, {size: 13, bold: true, color: INK.white});
  } else if (ofDay.length === 0) {
    paper.write('Rest', line, {...quiet, size: 8});
  }
  for (const session of ofDay) {
    drawTickBox(paper, line, session);
    const beside = columnOf(line, 0, 1, TICK_BOX + 3);
    const strong = {size: 8, bold: true, lines: 2};
    line.y = paper.write(keptTogether(headlineOf(session)), beside, strong);
    if (isCardio(session)) {
      const summary = keptTogether(summaryOf(session, paces, units));
      line.y = paper.write(summary, line, {size: 7, lines: 3}) + 1;
    }
  }
}

function drawWeek(paper: Paper, dates: LocalDate[], contents: PlanContents) {
  const {plan, from, to, sessions} = contents;
  const strip = paper.take(WEEK_HEIGHT);
  dates.forEach((date, index) => {
    if (from <= date && date <= to) {
      drawDay(paper, dayBox(strip, index), date, contents);
    }
  });

  const week = dates.map(date => weekOn(plan, date)).find(Boolean);
  if (week) {
    const label = {...inset(strip, 0, 4), width: WEEK_LABEL_WIDTH - 2};
    const name = weekName(plan, week);
    const ofWeek = between(sessions, week.startDate, week.endDate);
    const facts = [
      PHASE_NAMES[week.phase],
      formatMinutes(cardioMinutes(ofWeek)),
    ]
      .filter(fact => fact !== name)
      .join('\n');
    const strong = {size: 8.5, bold: true, color: INK.navy, lines: 2};
    label.y = paper.write(name, label, strong);
    paper.write(facts, label, {size: 8, color: INK.muted, lines: 2});
  }
}

export function drawPlanCalendar(contents: PlanContents): Paper {
  const {plan, from, to, today, units} = contents;
  const subtitle = goalLine(plan, today, units);
  const paper = new Paper(
    {title: 'Training plan', subtitle, legend: LEGEND, layout: 'landscape'},
    contents,
  );
  // Rows are the plan's own weeks, which may start on any weekday.
  const weeksIn = Math.floor(daysBetween(plan.startDate, from) / 7);
  const first = addDays(plan.startDate, 7 * weeksIn);
  for (let start = first; start <= to; start = addDays(start, 7)) {
    if (start === first || paper.makeRoom(WEEK_HEIGHT)) {
      drawWeekdays(paper, start);
    }
    drawWeek(paper, datesFrom(start, 7), contents);
  }
  return paper;
}
