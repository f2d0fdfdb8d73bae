import {briefOf} from '@stridekin/core/coach/brief';
import {
  checkSuggestion,
  describeProposal,
} from '@stridekin/core/coach/proposals';
import {scriptedCoach} from '../../dev/coach/scriptedCoach';
import {trainingOf} from '../core/coach/training';
import {checkIn, MONDAY, planFor} from '../core/plan/athletes';

const ask = (question, plan) =>
  scriptedCoach.answer({
    brief: briefOf(trainingOf(plan)),
    earlier: [],
    question,
  });

test.each([
  ['Am I on track?', /a run of 30 minutes/],
  ['Why was my plan changed?', /readiness was low.*Intervals/],
  ['What should I do today?', /Nothing is due today.*is tomorrow/],
  ['What are my paces?', /Go by effort/],
  ['Should I rest?', /20 out of 100/],
  ['What should I eat before I head out?', /banana/],
])(
  'the stand-in answers “%s”, and says what it is',
  async (question, answer) => {
    const tired = checkIn(planFor(), MONDAY, {sleep: 1, soreness: 5});
    const {text} = await ask(question, tired);
    expect(text).toMatch(answer);
    expect(text).toContain('not a model');
  },
);

test.each([
  ['I can’t run on Sunday. What should I do?', 'Swap Sat and Sun'],
  ['move my intervals to friday', 'Swap Thu and Fri'],
  ['Can I skip tomorrow?', 'Skip Tuesday’s easy run'],
  ['Thursday looks too hard', 'Ease Thursday’s intervals'],
])('for “%s” it proposes: %s', async (question, label) => {
  const plan = planFor();
  const {suggestion} = await ask(question, plan);
  expect(describeProposal(checkSuggestion(suggestion, plan, MONDAY))).toBe(
    label,
  );
});
