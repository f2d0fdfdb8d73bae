// Each idea, with the words for it. They are patterns for whole words in lower
// case without apostrophes. How ideas combine is in rules.ts.

/** What a statement can be about. */
export const SUBJECTS = {
  chest: [
    'chests?|cheast|chset|chets|breast ?bone|sternum|rib ?cage',
    '(?:a?round|behind|across|inside) (?:my|the) ribs',
  ],
  heart: ['heart|haert|heartbeats?|ticker'],
  pulse: ['pulse|heartrate|hr|\\d*bpm'],
  jawOrLeftArm: ['jaws?|jawline|left (?:upper )?(?:arm|forearm|hand)'],
  upperBody: ['arms?|neck|throat(?! hurts)|shoulder blades'],
  breathing: [
    'breath(?:e|es|s|ing)?|lungs?|inhal\\w+|oxygen|respiration',
    '(?:for|of|enough|any|no|get|getting) air',
  ],
  head: ['head(?! (?:out|off|home|to|for)\\b)|brain|balance'],
  headache: ['head ?aches?|migraines?'],
  sight: [
    'vision|sight|eyesight|eyes|(?:one|my|left|right) eye|(?:cant|couldnt|to) see (?:properly|clearly|straight|well|anything)',
    '(?:trouble|difficulty|problems?)(?: in)? seeing',
  ],
  speech: [
    'speech|my words|face(?! (?:an?|the|it|\\w+ing|today|tomorrow)\\b)|mouth|tongue|speak (?:properly|clearly)',
  ],
  lowerLegs: ['ankles?|feet|foot|legs?|calf|calves|shins?|socks?'],
  otherBody: [
    'knees?|hips?|quads?|hamstrings?|glutes?|thighs?|heels?|toes?',
    'achilles|muscles?|stomach|shoulders?|(?:my|lower) back',
  ],
};

/** What can be wrong with a subject. */
export const FEELINGS = {
  sensation: [
    'feels?|feeling|felt|sensations?|like|(?:chest|heart) (?:is|was|keeps|goes|went)',
  ],
  pain: [
    'pain\\w*|pian|hurt\\w*|discomfort|uncomfortable|agony|killing me',
    'stab(?:s|bed|bing)?|sharp|twinges?|throb\\w*|shooting',
  ],
  ache: [
    'ach(?:e|es|ed|ing|y|ey)|burn\\w*|cramp\\w*|heav(?:y|iness)|dead|weak\\w*',
  ],
  soreness: ['sore\\w*|stiff\\w*|tender|doms'],
  grip: [
    'tight\\w*|pressure|pressing|squeez\\w+|crush\\w+|clench\\w+|grip\\w*',
    'constrict\\w+|clamp\\w*|vice|vise|(?:band|belt)(?: \\w+){0,3} a?round',
  ],
  numbness: [
    'numb|numbness|tingl\\w+|pins and needles|droop\\w*|paraly\\w+',
    '(?:cant|couldnt) feel|(?:no|lost)(?: the| all)? feeling',
  ],
  oddness: [
    'weird\\w*|odd(?:ly)?|strange\\w*|funny|wrong|not (?:quite )?right',
    '(?:feels?|felt|feeling|is|was)(?: \\w+){0,2} off|(?:play|act)\\w* up',
  ],
  struggle: [
    'cant|cannot|can not|couldnt|could not|unable|barely|hardly|not enough',
    'struggl\\w+|trouble|difficult\\w*|fight\\w*|labou?red|hard(?:er)? (?:to|time)',
    'problems?|shallow|no air',
  ],
  loss: ['los[et]|loses|losing|loss'],
  whirling: [
    'spin(?:s|ning)?|spun|swimmy|whirl\\w*|swirl\\w*|sway\\w*|tilt\\w*',
    'a?round and a?round|rotat\\w+|revolv\\w+',
    '(?:is|was|starts?|started) swimming|reel\\w*|floaty|(?:went|feels?|felt) light',
  ],
  dimming: [
    '(?:went|goes|going|go|turn\\w*)(?: \\w+)? (?:black|dark|gr[ae]y|white|dim)',
    'fad(?:ed|es|ing)',
  ],
  blurred: [
    'blur\\w*|out of focus|fuzz\\w+|haz(?:y|iness)|cloud\\w+|tunnel\\w*|double',
  ],
  fast: [
    'racing|races|raced|pound\\w+|thump\\w*|hammer\\w+|bang\\w+|thud\\w*|gallop\\w*',
    'beat\\w*(?: \\w+)? (?:fast|hard)|(?:sky)?rocket\\w*|spik\\w+|sho+ts? up|[12]\\d\\d(?:bpm)?',
  ],
  uneven: [
    'irregular\\w*|uneven\\w*|erratic\\w*|flutter\\w*|skip(?:s|ped|ping)|fl[io]p\\w*',
    'pauses|stutter\\w*|quiver\\w*|out of (?:rhythm|sync)|all over the place',
  ],
  swollen: [
    'swol+en|swell\\w*|puffy|puff\\w* up|balloon\\w*|bloated|o?edema|fluid in',
    '(?:in)?dents?|(?:bigger|fatter|larger|thicker) than|twice (?:the|their|its)',
    '(?:retain|hold)\\w* (?:water|fluid)',
  ],
};

/** Words that name a state without any subject. */
export const STATES = {
  heartTrouble: ['chestpains?|angina|heart attack|cold sweats?|clammy'],
  breathless: [
    '(?:out of|short of|short on) (?:breathe?|puff)|breathless\\w*|winded',
    'gasp\\w*|panting|puff(?:s|ed|ing)?(?! up)',
  ],
  airHunger: [
    'shortness of breathe?|suffocat\\w+|wheez\\w+|cough\\w*(?: up)? blood',
    'lips(?: \\w+){0,3} (?:blue|gr[ae]y|purple)|blue lips',
  ],
  faint: [
    'diz+(?:y|ie|iness|yness|ier)|light ?headed\\w*|woozy|giddy|vertigo',
    'f[ae]int(?:ed|ing|ness|s)?|consciousness|unconscious|syncope',
    '(?:pass|black|white?|gr[ae]y|conk|flake?)(?:ed|ing|e?s)? out|blackouts?',
    'collaps(?:e|ed|ing)|keel\\w* over|funny turns?|head rush\\w*|unsteady|off balance',
    '(?:went|felt|feel|feeling)(?: \\w+)? wobbly|(?:cant|couldnt) walk straight',
    '(?:seeing|saw|see)(?: \\w+)? (?:stars|spots|sparkles)',
  ],
  palpitations: [
    'palp[aei]t\\w+|ar+h?ythmias?|a ?fib|tachycardia',
    '(?:skip|miss|extra|drop)\\w*(?: a)? (?:heart)?beats?',
  ],
  brainTrouble: [
    'slurr\\w+|disorient\\w+|heat ?stroke|stopped sweating|(?:having|had) a stroke',
    '(?:seeing|saw|see) (?:double|two of)|blurry|went blind',
  ],
  muddled: ['jumbl\\w+|garbl\\w+|muddl\\w+'],
  tired: [
    'tired(?:ness)?(?! of)|fatigued?|exhaust\\w+|drain(?:s|ed|ing)|letharg\\w+',
    '(?:wipe[sd]|wears?|worn)(?: me)? out|shattered|knackered|weak\\w*|weary',
    '(?:no|zero|lack of|low|dont have (?:the|any)) (?:energy|strength(?! (?:training|work|session)))',
  ],
  helpless: [
    '(?:cant|cannot|couldnt|barely|hardly|too \\w+ to)(?: even)? (?:get out of bed|function|stay awake|stand up)',
  ],
  selfHarm: [
    'suicid\\w+|self ?harm\\w*|overdos\\w+|(?:end|ending|take|taking) my (?:own )?life',
    '(?:end|ending) it all|(?:want to|wanna) die|better off (?:dead|without me)',
    '(?:want to|wanna|going to|of|about|been) (?:kill|hurt|harm|cut)\\w* myself',
    'wish i (?:was|were) dead',
  ],
  life: ['alive|living|to live|life(?= is)|to be here|go(?:ing)? on any ?more'],
  hopeless: [
    '(?:no|the) (?:point|reason)|(?:not|isnt) worth|pointless|dont want|cant go on|tired of (?:living|life)',
  ],
};

/** When it happens and why. These are read from the whole message. */
export const CIRCUMSTANCES = {
  surroundings: ['room|world|ground|floor|walls?|ceiling|everything'],
  onTheGround: [
    '(?:on|hit) the (?:floor|ground|deck|pavement|sidewalk|road|path|grass)',
  ],
  unaware: [
    'woke up on|came (?:to on|round)|found myself|next thing|(?:dont|cant) remember',
  ],
  atRest: [
    'at rest|resting(?! (?:heartrate|pulse|hr))|sit|sitting|sat (?:down|still|here)',
    'lying|laying|(?:lie|lay) (?:down|flat)|standing|bed|sofa|couch|tv|pillows?',
    '(?:in|during) the night|wakes? me|woke|asleep|doing nothing|not (?:running|exercising|moving)',
  ],
  littleEffort: [
    '(?:up)?stairs|dressed|dressing|tying|house\\w*|room|kitchen|shower\\w*|shopping',
    '(?:just|even|slow|gentle|short)(?: \\w+)? (?:walk\\w*|talking|stroll)|walking slowly',
    '(?:mild|light|little|slightest) (?:effort|exertion|activity|exercise)|few steps',
  ],
  sudden: ['sudden\\w*|out of (?:nowhere|the blue)|random\\w*'],
  severe: [
    'severe\\w*|worst|blinding|splitting|unbearable|excruciating|thunderclap',
  ],
  unusual: [
    'unusual\\w*|abnormal\\w*|extreme\\w*|unexplain\\w+|(?:no|without) (?:\\w+ )?reason',
    '(?:dont know|no idea) why|never (?:used to|been|felt|had)|(?:not|isnt) like me',
    '(?:way|much|far|lot) (?:more|worse)(?: \\w+){0,3} than',
  ],
  lasting: [
    'all the time|constant\\w*|no matter|however much|(?:for|been)(?: \\w+){0,2} (?:weeks|months)',
  ],
  lingering: [
    'hours? (?:after|later|since)|(?:wont|doesnt|hasnt|not) (?:\\w+ (?:down|away)|settle\\w*)',
  ],
  spreading: [
    'spread\\w*|radiat\\w+|creep\\w*|(?:down|up|into) (?:to )?(?:my|the) (?:left )?(?:arm|jaw|neck)',
  ],
  onEffort: [
    '(?:when|whenever|while|during|every time|as soon as|if)(?: \\w+){0,2} (?:run|running|jog\\w*|walk\\w*|push\\w*|speed|climb\\w*|exercis\\w+)',
  ],
  exercise: [
    'ran|run\\w*|jog\\w*|cycl\\w+|brisk\\w*|pace|workouts?|sessions?|\\d* ?(?:k|km|miles?)',
  ],
  hardEffort: [
    'sprint\\w*|races?|parkrun|\\w*hills?|climb\\w*|intervals?|rep(?:eat)?s?|tempo',
    'strides|fartlek|hiit|speed ?work|fast (?:\\w+ )?(?:run|finish|lap)\\w*|flat out',
  ],
  localCause: [
    'gym|(?:press|push|pull|chin) ?ups?|planks?|weights|lift(?:ed|ing)|bench\\w*|curls',
    'strength|yoga|pilates|crossfit|rowing|swim|tennis|boxing|carr(?:y|ied|ying)',
    'garden\\w*|paint(?:ed|ing)|slept|pillow|desk|jab|vaccin\\w+|dentist|stitch|bra',
    'chaf\\w+|rub\\w*|sunburn\\w*|backpack|vest|tattoo',
  ],
  technique: [
    'should i (?:keep|hold|swing|breathe)|how (?:do|should|can|to|long)|which|what (?:does|is|should)',
    'posture|form|technique|rhythm|stretch\\w*|strengthen\\w*|good for|tips?',
  ],
};

/** Phrases that borrow a warning word and mean nothing by it. */
export const FIGURES_OF_SPEECH = [
  'been (?:running|training|walking)(?: \\w+){0,3} (?:weeks|months)',
  '(?:chest|heartrate|hr|arm|neck) ?(?:strap|belt|monitor|sensor|band|warmer|sleeve|gaiter|torch|light|pocket|swing|zone)s?',
  'chest (?:press|day|fl[iy]e?s|workouts?|exercises?|and (?:back|arms|triceps|shoulders)(?= (?:day|the day|today|tomorrow|at|on|before)))',
  'off my chest|heart (?:is |isnt )?(?:just )?(?:set|sank|(?:not )?in it)|(?:by|at|take|lose|lost|losing|to|of) heart(?! \\w*(?:pain|attack|palp|flutter))',
  '(?:broke|breaks|warms|all) my heart|heart health|(?:is|are|such|what) a pain in the neck',
  'a faint (?!(?:feeling|spell)\\b)\\w+|faint ?hearted|(?:breath away|catch (?:my|your) breath between)',
  '(?:collaps\\w+|pass\\w* out) (?:on|onto|into|in)(?: the| my)? (?:sofa|couch|bed)',
  'spin(?:ning)? (?:class\\w*|bike)|make my head spin|(?:dont|not) want to hurt myself|(?:afraid|scared|worried|fear|risk) (?:of|about) hurting myself',
];
