import {raceDistanceField} from '@stridekin/core/api/plan';
import {GOAL_NAMES} from '@stridekin/core/plan/goals';
import {GOAL_TYPES, type GoalType} from '@stridekin/core/plan/types';
import {useCircle} from '../../../api/circle';
import {TextField} from '../../../components/forms/TextField';
import type {IconName} from '../../../components/Icon';
import {Segments, type Option} from '../../../components/Segments';
import {metresOf, type Draft} from '../draft';
import {OptionList} from '../OptionList';
import {UNIT_OPTIONS} from './aboutYou';
import {complaintOf, type AnswerProps, type Question} from './Question';

const GOAL_ICONS: Record<GoalType, IconName> = {
  habit_walk: 'walking',
  health: 'heartbeat',
  race_5k: 'flag-checkered',
  race_10k: 'flag-checkered',
  race_half: 'medal',
  race_marathon: 'medal',
  race_other: 'route',
};

const GOAL_OPTIONS = GOAL_TYPES.map(value => ({
  value,
  label: GOAL_NAMES[value],
  icon: GOAL_ICONS[value],
}));

const NO_GOAL = {
  value: 'none',
  label: 'No goal, I’m here for someone',
  icon: 'user-friends',
} as const;

function GoalOptions({
  draft,
  onChange,
  options = GOAL_OPTIONS,
}: AnswerProps & {options?: Option<Draft['type']>[]}) {
  return (
    <OptionList
      label="Goal"
      role="radio"
      options={options}
      isChosen={type => type === draft.type}
      onPress={type => onChange({type})}
    />
  );
}

/** Someone whom a runner has invited most likely came for them. */
function GoalOrNone(props: AnswerProps) {
  const isInvited = !!useCircle().data?.receivedInvites.length;
  const options = isInvited
    ? [NO_GOAL, ...GOAL_OPTIONS]
    : [...GOAL_OPTIONS, NO_GOAL];
  return <GoalOptions {...props} options={options} />;
}

export const goalQuestion: Question = {
  title: () => 'What are you training for?',
  hint: 'You can change this at any time.',
  problem: ({draft}) => (draft.type ? undefined : 'Choose one to go on.'),
  Answer: GoalOptions,
};

export const optionalGoalQuestion: Question = {
  ...goalQuestion,
  Answer: GoalOrNone,
};

export const distanceQuestion: Question = {
  title: () => 'How far is your race?',
  hint: 'Anything from a mile to an ultra.',
  hasField: true,
  isSkipped: draft => draft.type !== 'race_other',
  problem: ({draft}) => complaintOf(raceDistanceField, metresOf(draft)),
  Answer: ({draft, error, onChange, onNext}) => (
    <>
      <TextField
        label="Race distance"
        value={draft.distance}
        onChangeText={distance => onChange({distance})}
        onSubmitEditing={onNext}
        error={error}
        inputMode="decimal"
      />
      <Segments
        label="Units"
        isSetting
        options={UNIT_OPTIONS}
        value={draft.distanceUnits}
        onChange={units => onChange({distanceUnits: units, units})}
      />
    </>
  ),
};
