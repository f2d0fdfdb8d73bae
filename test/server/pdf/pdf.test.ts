import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {DAY_MS, isoAt} from '@stridekin/core/clock';
import {printable} from '../../../server/features/pdf/layout/printable';
import {reportBars} from '../../../server/features/pdf/reportBars';
import {day} from '../../core/plan/athletes';
import {serverForThisFile, TEST_START} from '../../support/testServer';
import {addWorkout} from '../../support/workouts';
import {athleteWithPlan, goToDay} from '../plans/requests';

const server = serverForThisFile();

const daysAgo = days => isoAt(TEST_START - days * DAY_MS);

async function pagesOf(athlete, url) {
  const {status, headers, bytes} = await athlete.get(url);
  expect([status, headers['content-type']]).toEqual([200, 'application/pdf']);
  const reader = path.join(__dirname, 'readPages.mjs');
  const output = execFileSync(process.execPath, [reader], {input: bytes});
  return JSON.parse(String(output).trim().split('\n').pop());
}

test.each(['/pdf/plan', '/pdf/report'])('%s is refused on Free', async url => {
  const athlete = await athleteWithPlan(server);
  expect(await athlete.get(url)).toMatchObject({
    status: 403,
    body: {code: 'upgrade_needed', message: 'PDF export opens with Lite.'},
  });
});

test('a report is in the athlete’s units, with their letters intact', async () => {
  const athlete = await server.signIn({
    tier: 'lite',
    units: 'mi',
    displayName: 'Łucja',
  });
  await addWorkout(athlete, {startAt: daysAgo(2), title: 'Пробежка 🎉'});
  await addWorkout(athlete, {
    startAt: daysAgo(1),
    title: 'Zażółć gęślą',
    distanceM: 6.63 * 1609.344,
    durationS: 46 * 60 + 50,
  });

  const [text] = await pagesOf(athlete, `/pdf/report?from=${day(-6)}`);

  expect(text).toContain('23 Feb 2027 – 1 Mar 2027 · Łucja');
  expect(text).toContain('2 Workouts 9.7 mi Distance 1 h 12 min Moving time');
  expect(text).toContain('Miles each day');
  expect(text).toContain('10K 43:54 7:04 /mi 28 Feb 2027');
  expect(text).toContain('Пробежка Run 3.11 mi 25:00 8:03 /mi');
  expect(text).toContain('Zażółć gęślą Run 6.63 mi 46:50 7:04 /mi');
});

test('a report keeps to the history window, and says so', async () => {
  const athlete = await server.signIn({tier: 'lite'});
  await addWorkout(athlete, {startAt: daysAgo(366), title: 'Locked'});
  await addWorkout(athlete, {startAt: daysAgo(365), title: 'Just open'});

  const [onLite] = await pagesOf(athlete, '/pdf/report?from=2020-01-01');
  expect(onLite).toContain('Just open');
  expect(onLite).not.toContain('Locked');
  expect(onLite).toContain('Lite opens the last 365 days');
  expect((await athlete.get(`/pdf/report?to=${day(-366)}`)).status).toBe(403);

  await server.setTier(athlete.id, 'pro');
  const [onPro] = await pagesOf(athlete, '/pdf/report');
  expect(onPro).toContain('28 Feb 2026 Locked');
});

test('a long report lists each workout once, under column names on each page', async () => {
  const athlete = await server.signIn({tier: 'pro'});
  for (let days = 1; days <= 60; days++) {
    await addWorkout(athlete, {startAt: daysAgo(days), route: []});
  }

  const pages = await pagesOf(athlete, '/pdf/report');

  expect(pages.join().match(/Morning run/g)).toHaveLength(60);
  pages.forEach((text, index) => {
    expect(text).toContain('Date Title Activity');
    expect(text).toContain(`${index + 1} of 3`);
  });
});

test('an empty period says so, and a backwards one is refused', async () => {
  const athlete = await server.signIn({tier: 'pro'});
  const [text] = await pagesOf(athlete, '/pdf/report?from=1970-01-01');
  expect(text).toContain('No workouts in this period');

  expect(await athlete.get(`/pdf/report?from=${day(1)}`)).toMatchObject({
    status: 400,
    body: {message: 'The period cannot end before it starts.'},
  });
  expect((await athlete.get('/pdf/plan')).status).toBe(404);
});

test.each([
  [30, 'day', 31],
  [31, 'week', 5],
  [364, 'month', 12],
  [3650, 'year', 11],
])('%i days are charted by %s, losing no workout', (days, spanName, count) => {
  const tallies = [0, 17, days].map(at => ({date: day(at), count: 1}));
  const chart = reportBars(tallies, day(0), day(days));
  expect(chart).toMatchObject({spanName, bars: {length: count}});
  expect(chart.bars.reduce((total, bar) => total + bar.count, 0)).toBe(3);
});

test.each([
  ['Chạy bộ – Πρωί', 'Chạy bộ – Πρωί'],
  ['PB 🏃‍♀️🎉 at last', 'PB at last'],
  ['two\nlines', 'two lines'],
  ['🔥🔥', 'Run'],
  ['朝の 5 km', 'Run'],
])('the title %j is printed as %j', (title, printed) => {
  expect(printable(title, 'Run')).toBe(printed);
});

test('the calendar runs from the first week to race day, archived weeks too', async () => {
  const athlete = await athleteWithPlan(server, {targetDate: day(84)});
  await server.setTier(athlete.id, 'lite');
  goToDay(server, 70);

  const text = (await pagesOf(athlete, '/pdf/plan')).join();

  expect((await athlete.plan()).keptFrom > day(6)).toBe(true);
  expect(text).toContain('5K on 24 May · week 11 of 12');
  expect(text).toMatch(/1 Mar Rest 2 Mar [\w ]+ · \d+ min/);
  expect(text).toContain('Week 1 of 12 Build 1 h');
  expect(text).toContain('24 May Race day');
});
