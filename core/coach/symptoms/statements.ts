import {
  CIRCUMSTANCES,
  FEELINGS,
  FIGURES_OF_SPEECH,
  STATES,
  SUBJECTS,
} from './vocabulary';

const IDEAS = {...SUBJECTS, ...FEELINGS, ...STATES, ...CIRCUMSTANCES};
type Idea = keyof typeof IDEAS;

/** True when a statement holds any of the ideas. */
export type Says = (...ideas: Idea[]) => boolean;

const anyOf = (patterns: string[]) => `(?:${patterns.join('|')})`;
const words = (patterns: string[], flags?: string) =>
  new RegExp(`\\b${anyOf(patterns)}\\b`, flags);

const PATTERNS = Object.entries(IDEAS).map(([idea, patterns]) => ({
  idea,
  pattern: words(patterns),
}));
const SUBJECT = anyOf(Object.values(SUBJECTS).flat());
const ANY_SUBJECT = words([SUBJECT]);
const BARE_SUBJECT = new RegExp(`^[ ,]*(?:(?:and|my|both) )*${SUBJECT}$`);
const ANY_FIGURE_OF_SPEECH = words(FIGURES_OF_SPEECH, 'g');

const DENIABLE = anyOf([
  '(?:chest|jaw|neck|arm|heart) (?:pains?|discomfort|tightness|problems?|issues?)',
  '(?:pain|tightness) in (?:my|the) chest|swelling|swollen',
  ...STATES.faint,
  ...STATES.palpitations,
  ...STATES.breathless,
  ...STATES.airHunger,
]);

/** Only a denial right before the sign counts: "no idea why I'm dizzy" is none. */
const DENIAL = words(
  [
    `(?:no|not|wasnt|(?:dont|didnt) (?:have|feel|get))(?: any| feeling| even)? ${DENIABLE}(?:(?: , ${DENIABLE})* n?or ${DENIABLE})*\\b(?! (?:until|till|before|unless|except|like))`,
  ],
  'g',
);

function plainWords(message: string): string {
  return message
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’‘`\u0300-\u036f]/g, '')
    .replace(/[.!?;,\n]+/g, ' , ')
    .replace(/[^a-z0-9,]+/g, ' ')
    .replace(/\b(heart|chest|head|jaw)s\b/g, '$1 is')
    .replace(/\bheart (rate|beat)\b/g, 'heart$1');
}

/** A clause that names no part of the body carries on about the last one. */
function bySubject(text: string): string[] {
  const statements: string[] = [];
  let current = '';
  for (const clause of text.split(/ (?=,|(?:and|but|also) )/)) {
    // In "my arms and legs are numb", the first subject waits for its verb.
    const isComplete = ANY_SUBJECT.test(current) && !BARE_SUBJECT.test(current);
    if (isComplete && ANY_SUBJECT.test(clause)) {
      statements.push(current);
      current = '';
    }
    current += ` ${clause}`;
  }
  return [...statements, current];
}

/** What a message says of each part of the body, less what it denies. */
export function statementsIn(message: string): Says[] {
  const text = plainWords(message)
    .replace(ANY_FIGURE_OF_SPEECH, 'something')
    .replace(DENIAL, 'fine');
  return bySubject(text).map(statement => {
    const found = PATTERNS.filter(({idea, pattern}) =>
      pattern.test(idea in CIRCUMSTANCES ? text : statement),
    ).map(({idea}) => idea);
    return (...ideas) => ideas.some(idea => found.includes(idea));
  });
}
