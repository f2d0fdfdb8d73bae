import {mkdtemp, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {REASON_NAMES} from '@stridekin/core/api/reports';
import {formatMoment} from '@stridekin/core/dateText';
import type {InferResult} from 'kysely';
import type {Command} from '../../commands/runCommand';
import type {Database} from '../../db/database';
import {StartupError} from '../../StartupError';
import {readPhoto} from '../media/photos';
import {removeStories} from '../stories/stories';
import {dismissReport, selectOpenReports} from './reports';

const USAGE = `Usage:
  npm run moderate -- list            the open reports
  npm run moderate -- photo NUMBER    save the reported photo to look at
  npm run moderate -- dismiss NUMBER  close the report and change nothing
  npm run moderate -- remove NUMBER   delete the reported story
  npm run moderate -- clear NUMBER    delete the person's name and every story`;

type OpenReport = InferResult<ReturnType<typeof selectOpenReports>>[number];
type Action = (db: Database, report: OpenReport) => Promise<string>;

/** Control characters in a user's text could steer the operator's terminal. */
const quoted = (text: string) =>
  `"${text.replace(/[\p{Cc}\p{Bidi_Control}]+/gu, ' ')}"`;

function describe(report: OpenReport): string {
  const {id, reason, createdAt, name, email, caption} = report;
  const when = formatMoment(Date.parse(createdAt), 'UTC');
  const person = `${quoted(name)} <${email}>`;
  return [
    `${id}. ${REASON_NAMES[reason]}, from ${report.reporterEmail}, ${when} UTC`,
    caption === null
      ? `   About the person ${person}`
      : `   Story by ${person}: ${quoted(caption)}`,
  ].join('\n');
}

function storyOf({id, storyId, mediaKey}: OpenReport) {
  if (!storyId || !mediaKey) {
    throw new StartupError(`Report ${id} is about a person, not a story.`);
  }
  return {id: storyId, mediaKey};
}

const photo: Action = async (db, report) => {
  const {mediaKey} = storyOf(report);
  const folder = await mkdtemp(path.join(tmpdir(), 'stridekin-'));
  const file = path.join(folder, `report-${report.id}.jpg`);
  await writeFile(
    file,
    await readPhoto(db, report.reportedId, mediaKey, 'full'),
  );
  return file;
};

const dismiss: Action = async (db, {id}) => {
  await dismissReport(db, id);
  return `Dismissed report ${id}.`;
};

const remove: Action = async (db, report) => {
  await removeStories(db, {userId: report.reportedId, id: storyOf(report).id});
  return 'Removed the story and its photo, and closed its reports.';
};

const clear: Action = async (db, {id, reportedId, email}) => {
  await removeStories(db, {userId: reportedId});
  await db
    .updateTable('users')
    .set({displayName: ''})
    .where('id', '=', reportedId)
    .execute();
  await dismissReport(db, id);
  return `Removed the name and every story of ${email}.`;
};

const ACTIONS = new Map(Object.entries({photo, dismiss, remove, clear}));

export const moderateCommand: Command = async (
  db,
  [name = 'list', ...rest],
) => {
  if (name === 'list') {
    const reports = await selectOpenReports(db).execute();
    return reports.map(describe).join('\n') || 'There are no open reports.';
  }
  const action = ACTIONS.get(name);
  const number = rest.join(' ');
  if (!action || !/^\d{1,9}$/.test(number)) {
    throw new StartupError(USAGE);
  }
  const report = await selectOpenReports(db)
    .where('reports.id', '=', Number(number))
    .executeTakeFirstOrThrow(
      () => new StartupError(`There is no open report ${number}.`),
    );
  return action(db, report);
};
