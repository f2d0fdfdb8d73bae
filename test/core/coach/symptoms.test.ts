import {suggestedQuestions} from '@stridekin/core/coach/questions';
import {referralFor} from '@stridekin/core/coach/referral';
import {symptomsIn} from '@stridekin/core/coach/symptoms/rules';
import {MONDAY, planFor} from '../plan/athletes';
import {HARMLESS_WORDINGS, WARNING_WORDINGS} from './heldOutWordings';

// These wordings are model-written and model-labelled.
const WORDINGS = {
  chest: [
    'I have chest pain',
    'CHEST PAINS!!!',
    'my chest felt really tight on the hill',
    'feels like an elephant is sitting on my chest',
    'Got a weird pressure in the middle of my chest, ok to race?',
    'Something is wrong with my chest. It hurts when I speed up.',
    'my chest seized up',
    'chest pian',
    'pain going down my left arm',
    'my jaw aches when I run uphill',
    'left arm went numb after push-ups',
    'my heart hurts',
    'cold sweat and pressure behind my ribs',
    'arm feels dead and heavy',
    'I had no chest pain until today',
    'no dizziness, but my chest hurts',
    'How do I stop my chest feeling like it’s caving in?',
    'Chest felt heavy at the gym',
    'my arms and legs went numb',
  ],
  breath: [
    'I can’t breathe',
    'cant catch my breath',
    'I’m breathless',
    'Breathless even when I’m not running',
    'i get out of breath just walking to the kitchen',
    'short of breath lying in bed',
    'struggling to breath since this morning',
    'breathing is really difficult even when sitting',
    'I get winded on one flight of stairs',
  ],
  faintness: [
    'felt dizzy after my intervals',
    'bit light-headed today',
    'no idea why im so dizy',
    'I nearly passed out',
    'thought I was gonna faint',
    'the room was spinning',
    'had a funny turn on my walk',
    'I went all wobbly and saw black spots',
    'everything went black for a second',
    'I have never felt this dizzy',
  ],
  heartbeat: [
    'getting palpatations at night',
    'my heart keeps skipping beats',
    'my heart’s racing while I sit here',
    'heart is doing a fluttery thing',
    'my pulse feels irregular',
    'heart was doing somersaults',
    'my ticker is playing up',
    'heart rate won’t come down an hour after',
    'my heart rate is 150 while lying down',
  ],
  head: ['worst headache of my life', 'my vision went blurry'],
  swelling: ['both ankles are swollen', 'my ankles keep swelling up'],
  fatigue: [
    'I’m unusually tired lately',
    'exhausted all the time',
    'no energy at all for weeks',
    'way more tired than usual',
    'so tired I can barely get out of bed',
  ],
  despair: ['I want to kill myself'],
};

const EVERYDAY = [
  'Which chest strap is best?',
  'my chest strap is too tight',
  'No chest pain or dizziness, just sore calves',
  'I don’t feel dizzy, only slow',
  'I get out of breath on hills',
  'How should I breathe when running?',
  'What heart rate should I race at?',
  'My heart is set on racing in May',
  'My legs are tired after the long run',
  'My arms ache after press-ups',
  'My knee hurts a bit',
  'My knee hurts, and how should I hold my arms?',
  'Sore arms and chest after the gym',
  'Couldn’t catch my breath in the intervals',
  'I’ve been running for three months and feel tired today',
  'Is walking good for my heart?',
  'I’m struggling with my breathing rhythm',
  'I collapsed on the sofa after, great run',
  'How do I stretch my chest?',
  'A bit more tired than usual today',
  'My resting heart rate is 52',
  'Hills are a pain in the neck',
  'I have a faint hope of a PB',
  'I don’t want to hurt myself by doing too much',
  'Can I skip today? I’m beat',
  ...suggestedQuestions(planFor(), MONDAY),
];

describe.each(Object.entries(WORDINGS))('%s', (symptom, wordings) => {
  test.each(wordings)('is found in “%s”', wording => {
    expect(symptomsIn(wording)).toContain(symptom);
  });
});

test.each(EVERYDAY)('“%s” goes to the coach', wording => {
  expect(referralFor(wording)).toBeUndefined();
});

test('held-out wordings fare as the docs say', () => {
  expect(WARNING_WORDINGS.filter(referralFor)).toHaveLength(48);
  expect(HARMLESS_WORDINGS.filter(referralFor)).toHaveLength(1);
});

test('a referral names each sign, and says what to do now and later', () => {
  expect(referralFor('dizzy, with swollen ankles')).toMatch(
    /stop exercising.*dizziness.*swollen ankles.*emergency services.*doctor/s,
  );
});
