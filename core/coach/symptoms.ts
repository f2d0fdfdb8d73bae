// A needless referral costs a moment and a missed one far more, so these
// patterns lean towards referring. They read lower case without apostrophes.

const anyOf = (...patterns: string[]) => `(?:${patterns.join('|')})`;

/** Both, in either order, with at most `gap` words between them. */
function near(one: string, other: string, gap = 5): string {
  const between = `,?(?: \\w+,?){0,${gap}} `;
  const [a, b] = [anyOf(one), anyOf(other)];
  return anyOf(a + between + b, b + between + a);
}

const words = (patterns: string[], flags?: string) =>
  new RegExp(`\\b${anyOf(...patterns)}\\b`, flags);

const PAIN = 'pain\\w*|pian|hurt\\w*|ach(?:e|es|ed|ing|y)|discomfort';
const NUMBNESS = 'numb|numbness|tingl\\w+|pins and needles';
const GRIP = 'tight\\w*|pressure|squeez\\w+|crush\\w+|clench\\w+|constrict\\w+';
const CHEST_FEELING = anyOf(
  PAIN,
  GRIP,
  NUMBNESS,
  'heav(?:y|iness)|weight|burn\\w*|fire|stab\\w+|sharp|twinges?|cramp\\w*',
  'sore\\w*|uncomfortable|funny|weird|odd|strange|band|vice|vise|killing',
  'sitting|sat|pressing|flutter\\w*|pound\\w+|thump\\w*|explod\\w+',
);
const BREATHLESS =
  '(?:out of|short of|short on) breathe?|breathless\\w*|winded|puffed|gasping|panting|wheez\\w+';
const AT_REST =
  'at rest|resting|sitting|sat down|lying|laying|lie down|standing|bed|sofa|couch';
const LITTLE_EFFORT = anyOf(
  AT_REST,
  'at night|wake|waking|woke|stairs|upstairs|nothing|no reason|sudden\\w*',
  'unusual\\w*|all the time|constantly|dressed|tying|house|room|kitchen|shower',
  '(?:just|even|slow|gentle|short)(?: \\w+)? (?:walk\\w*|talking)|walking slowly',
  'not (?:running|exercising|moving)|even (?:when|while)',
  '(?:mild|light|little|slightest) (?:effort|exertion|activity|exercise)',
);
const UNABLE =
  'cant|cannot|can not|couldnt|could not|unable|barely|hardly|struggl\\w+|trouble|difficult\\w*|fighting';
const TIRED =
  'tired\\w*|fatigued?|exhaust\\w+|drained|wiped out|shattered|knackered|no energy|weak\\w*';

const SYMPTOMS = {
  chest: words([
    near('chest|breastbone|sternum|behind my ribs', CHEST_FEELING, 7),
    near('heart', `${PAIN}|${GRIP}|stab\\w+`, 3),
    near('jaw|neck|arms?', `${PAIN}|${NUMBNESS}`),
    near('jaw|arm', `${GRIP}|heavy|dead|weak`, 3),
    'my chest|chestpains?|angina|heart attack|cold sweats?',
  ]),
  breath: words([
    near(BREATHLESS, LITTLE_EFFORT, 7),
    `${anyOf(UNABLE)}(?: \\w+){0,3} (?:breath|breathe|breathing|air)`,
    near('breathing', 'difficult|laboured|labored|painful|hurts|struggle', 3),
    '(?:hard|hurts|painful) (?:to|when i) breathe?',
    'short(?:ness)? of breathe?|gasping for (?:air|breath)',
    'cough\\w*(?: up)? blood',
  ]),
  faintness: words([
    'diz+(?:y|ie|iness|yness|ier)|light ?headed\\w*|woozy|giddy|vertigo',
    'f[ae]int(?:ed|ing|ness|s)?|unconscious|los[te] consciousness|syncope',
    '(?:pass|black)(?:ed|ing|es)? out|blackouts?|collaps(?:e|ed|ing)|keeled over',
    near('head|room|world|everything', 'spin|spins|spinning|spun|swimming', 2),
    near('vision|everything|sight', 'black|dark|grey|gray|tunnel', 2),
    '(?:seeing|saw|see)(?: \\w+)? (?:stars|spots)|funny turns?|head rush\\w*',
    '(?:went|felt|feel|feeling)(?: \\w+)? (?:wobbly|unsteady)',
    '(?:woke up|came to) on the (?:floor|ground|pavement|sidewalk|road)',
  ]),
  heartbeat: words([
    // “Heart rate” is one word by now, so this is about the heart itself.
    'my (?:heart|ticker|heartbeat)|heart (?:is|was|keeps|kept|feels|felt)',
    'palp[aei]t\\w+|ar+h?ythmia|a ?fib|tachycardia',
    near(
      'heart|heartbeats?|pulse',
      'racing|races|raced|pound\\w+|flutter\\w*|skip\\w*|thump\\w*|hammer\\w+|jump\\w*|flip\\w*|funny|weird\\w*|strange\\w*',
      3,
    ),
    near(
      'heart|heartbeats?|heartrate|pulse',
      'irregular\\w*|uneven\\w*|erratic\\w*|out of rhythm|all over the place|wont (?:slow|come|go|calm) down',
    ),
    'heart(?: \\w+){0,2} beat\\w*(?: \\w+)? (?:fast|hard)',
    near('(?:heartrate|pulse|hr)(?: \\w+){0,3} [12]\\d\\d(?:bpm)?', AT_REST),
    '(?:skip|miss|extra)\\w*(?: a)? (?:heart)?beats?',
  ]),
  head: words([
    'slurr\\w+|disorient\\w+|heat ?stroke|stopped sweating|having a stroke',
    near('vision|sight|eyesight', 'blur\\w*|double|lost', 3),
    near('headache', 'sudden|severe|worst|blinding', 3),
    `${anyOf(UNABLE)} (?:speak|see) properly`,
    near('face', 'droop\\w*|numb', 3),
  ]),
  swelling: words([
    near(
      'ankles?|feet|legs?|calf|calves',
      'swol+en|swell\\w*|puffy|puffed up|balloon\\w*',
    ),
  ]),
  fatigue: words([
    near(
      TIRED,
      'unusual\\w*|extreme\\w*|abnormal\\w*|unexplained|constant\\w*',
      1,
    ),
    near(TIRED, 'all the time|no reason|for weeks|for months|no matter'),
    `(?:way|much|far|lot) more ${anyOf(TIRED)} than`,
    near(TIRED, `${anyOf(UNABLE)} (?:get out of bed|function)`),
    `${anyOf(UNABLE)} (?:stay awake|stand up)`,
  ]),
  despair: words([
    'suicid(?:e|al)|self ?harm\\w*|end (?:my life|it all)',
    '(?:want to|wanna|going to) (?:kill|hurt|harm) myself',
    '(?:of|about) (?:killing|harming) myself',
    'want to die|dont want to (?:live|be alive)',
  ]),
};

export type Symptom = keyof typeof SYMPTOMS;

const DENIABLE = anyOf(
  '(?:chest|jaw|neck|arm) (?:pains?|discomfort|tightness)',
  'dizzy|dizziness|faint|fainting|light ?headed|palpitations|swelling|swollen',
  'short(?:ness)? of breath',
);

/** Only a denial right before the sign counts: "no idea why I'm dizzy" refers. */
const HARMLESS = words(
  [
    `(?:no|not|(?:dont|didnt) (?:have|feel|get))(?: any| feeling)? ${DENIABLE}(?: n?or ${DENIABLE})*(?! (?:until|till|before|unless|except|like))`,
    'chest (?:strap|belt|monitor|press|day|workouts?|exercises?|stretch\\w*)',
    '(?:stretch|open|train|strengthen|build|lift)(?:ing)? my chest',
    'heart (?:is )?set|faint (?:hope|chance|idea)|(?:dont|not) want to hurt myself',
    'breathing (?:rhythm|technique|pattern)|collapsed? (?:on|onto|into)(?: the)? (?:sofa|couch|bed)',
    '(?:for|strengthen|in) my heart',
    'arm ?(?:band|swing|warmers?|sleeves?)|(?:is|are|such|what) a pain in the neck',
  ],
  'g',
);

/** Aching arms are to be expected after these; the left arm alone is not. */
const ARM_WORK = words(['(?:press|push|pull) ?ups?|planks?|weights|lifting']);

function normalised(message: string): string {
  const text = message
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’‘`\u0300-\u036f]/g, '')
    .replace(/[.!?;]+/g, ' . ')
    .replace(/\s*,[\s,]*/g, ', ')
    .replace(/[^a-z0-9.,]+/g, ' ')
    .replace(/\b(heart|chest|head|jaw)s\b/g, '$1 is')
    .replace(/\bheart (rate|beat)\b/g, 'heart$1')
    .replace(HARMLESS, 'fine');
  return ARM_WORK.test(text) ? text.replace(/\barms\b/g, 'muscles') : text;
}

/** Breathlessness is a warning sign unless something like this explains it. */
const EXERTION = words([
  'ran|run\\w*|jog\\w*|sprint\\w*|rac(?:e|es|ing)|\\w*hills?|climb\\w*|cycl\\w+',
  'intervals?|repeats?|tempo|fast\\w*|brisk\\w*|pace|\\d* ?(?:k|km|miles?)',
]);
const ANY_BREATHLESSNESS = words([BREATHLESS]);

/** The warning signs that a message in English mentions. */
export function symptomsIn(message: string): Symptom[] {
  const text = normalised(message);
  const all = Object.keys(SYMPTOMS) as Symptom[];
  const isUnexplained = ANY_BREATHLESSNESS.test(text) && !EXERTION.test(text);
  return all.filter(
    symptom =>
      SYMPTOMS[symptom].test(text) || (symptom === 'breath' && isUnexplained),
  );
}
