import {inspect} from 'node:util';
import {idField} from '@stridekin/core/api/fields';
import type {Command} from '../../commands/runCommand';
import type {Database} from '../../db/database';
import {StartupError} from '../../StartupError';
import {closeReport, openReports} from './reports';

const USAGE = `Usage:
  npm run coach-reports -- list
  npm run coach-reports -- close ID`;

/** Escapes control characters, which a terminal would obey. */
const quoted = (text: string | null) => inspect(text, {breakLength: Infinity});

async function list(db: Database) {
  const entries = (await openReports(db)).map(report =>
    [
      `${report.exchangeId}  ${report.reason}  ${report.reportedAt}`,
      `  Question: ${quoted(report.question)}`,
      `  Reply:    ${quoted(report.reply)}`,
    ].join('\n'),
  );
  return entries.join('\n\n') || 'No reports are open.';
}

async function close(db: Database, typedId: string | undefined) {
  const id = idField.safeParse(typedId).data;
  if (!id || !(await closeReport(db, id))) {
    throw new StartupError('Give an ID that "npm run coach-reports" lists.');
  }
  return 'Closed the report.';
}

export const reportsCommand: Command = async (db, [action = 'list', id]) => {
  switch (action) {
    case 'list':
      return list(db);
    case 'close':
      return close(db, id);
    default:
      throw new StartupError(USAGE);
  }
};
