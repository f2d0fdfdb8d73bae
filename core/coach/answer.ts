import {z} from 'zod';
import {datesFrom} from '../calendar';
import {cleanText} from '../text';
import type {Brief} from './brief';
import {dayName, DAYS_AHEAD, type Suggestion} from './proposals';

export interface CoachAnswer {
  text: string;
  suggestion?: Suggestion;
}

const LONGEST_REPLY = 6000;

const actionField = z.enum(['swap', 'skip', 'ease']);

/** The JSON schema of an answer. It lets a model name only real sessions. */
export function answerSchemaFor({plan, today}: Brief) {
  const open = plan?.sessions.filter(session => session.isOpen) ?? [];
  const days = [
    ...datesFrom(today, DAYS_AHEAD + 1),
    ...open.flatMap(session => session.goodDays),
  ];
  const change = z.object({
    action: actionField,
    session: z.enum(open.map(session => session.name)),
    toDay: z.enum(['', ...days.map(dayName)]),
  });
  return z.toJSONSchema(
    z.object({
      reply: z.string(),
      change: open.length > 0 ? change.nullable() : z.null(),
    }),
  );
}

const THOUGHT_TAG = '(?:think|thinking|thought|reasoning)';
const THOUGHT_START = new RegExp(
  `[<[]${THOUGHT_TAG}[>\\]]|<\\|channel\\|>analysis`,
  'i',
);
const THOUGHT_END = new RegExp(
  `[<[]/${THOUGHT_TAG}[>\\]]|<\\|channel\\|>final<\\|message\\|>`,
  'i',
);

/** Some templates open the thought themselves, so only its end is seen. */
function withoutThoughts(content: string): string {
  const parts = content.split(THOUGHT_END);
  const spoken = parts.map((part, index) => {
    const [before = '', thought] = part.split(THOUGHT_START);
    return thought !== undefined || index === parts.length - 1 ? before : '';
  });
  return spoken.join('');
}

const withoutMarkdown = (text: string) =>
  text
    .replace(/```\w*|\*\*|^#{1,6} +/gm, '')
    .replace(/^ *[*-] +/gm, '• ')
    .replace(/\n{3,}/g, '\n\n');

const plain = (text: string) =>
  cleanText(withoutMarkdown(withoutThoughts(text)));

const wording = z.string().optional().catch(undefined);

// Where the server ignores the schema, a model picks its own name for the reply.
const looseAnswer = z.object({
  reply: wording,
  text: wording,
  answer: wording,
  message: wording,
  response: wording,
  change: z
    .object({action: actionField, session: z.string(), toDay: wording})
    .optional()
    .catch(undefined),
});

function readJson(json: string, proseBefore: string): CoachAnswer | undefined {
  try {
    const {change, ...wordings} = looseAnswer.parse(JSON.parse(json));
    const text = Object.values(wordings).find(Boolean) ?? proseBefore;
    return {text, suggestion: change};
  } catch {
    return undefined;
  }
}

function readSpoken(spoken: string): CoachAnswer | undefined {
  const start = spoken.search(/^\s*\{|\{\s*"/);
  if (start < 0) {
    return {text: spoken};
  }
  const json = spoken.slice(start, spoken.lastIndexOf('}') + 1);
  return readJson(json, spoken.slice(0, start));
}

/** A model's words, JSON or prose, made fit to show. Undefined if nothing is. */
export function readAnswer(content: string): CoachAnswer | undefined {
  const answer = readJson(content, '') ?? readSpoken(withoutThoughts(content));
  const text = plain(answer?.text ?? '');
  const saysNothing = /^(null|[\s"[\].…]*)$/.test(text);
  return saysNothing || text.length > LONGEST_REPLY
    ? undefined
    : {...answer, text};
}
