import {parseArgs} from 'node:util';
import {adSchema} from '@stridekin/core/api/ads';
import type {Command} from '../../commands/runCommand';
import {StartupError} from '../../StartupError';
import {addAd, operatorAds, removeAd} from './operatorAds';

const USAGE = `Usage:
  npm run ads -- list
  npm run ads -- add --sponsor NAME --title TEXT --text TEXT --link ADDRESS [--button TEXT]
  npm run ads -- remove NUMBER`;

function readOptions(args: string[]) {
  const text = {type: 'string', default: ''} as const;
  const button = {...text, default: 'Learn more'};
  const options = {sponsor: text, title: text, text, link: text, button};
  try {
    return parseArgs({args, options}).values;
  } catch {
    throw new StartupError(USAGE);
  }
}

const list: Command = async db => {
  const entries = (await operatorAds(db)).map(
    ({id, sponsor, title, text, button, link}) =>
      `${id}. ${title} (${sponsor})\n   ${text}\n   ${button}: ${link}`,
  );
  return entries.join('\n') || "No ads are set, so Free shows Stridekin's own.";
};

const add: Command = async (db, args) => {
  const ad = adSchema.safeParse(readOptions(args));
  if (!ad.success) {
    throw new StartupError(ad.error.issues[0]?.message);
  }
  return `Added ad ${await addAd(db, ad.data)}.`;
};

const remove: Command = async (db, args) => {
  const number = args.join(' ');
  if (!/^\d{1,9}$/.test(number) || !(await removeAd(db, Number(number)))) {
    throw new StartupError('Give one number that "npm run ads -- list" shows.');
  }
  return `Removed ad ${number}.`;
};

const ACTIONS = new Map(Object.entries({list, add, remove}));

export const adsCommand: Command = async (db, [name = 'list', ...args]) => {
  const action = ACTIONS.get(name);
  if (!action) {
    throw new StartupError(USAGE);
  }
  return action(db, args);
};
