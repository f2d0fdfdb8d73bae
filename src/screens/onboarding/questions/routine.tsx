import {weeklyMinutesField} from '@stridekin/core/api/plan';
import {WEEKDAYS} from '@stridekin/core/calendar';
import {parseDecimal} from '@stridekin/core/numbers';
import {daysProblem, STARTER_WEEKLY_MIN} from '@stridekin/core/plan/goals';
import {WEEKDAY_NAMES} from '@stridekin/core/plan/wording';
import {formatMinutes} from '@stridekin/core/units';
import {Banner} from '../../../components/Banner';
import {Chips} from '../../../components/Chips';
import {TextField} from '../../../components/forms/TextField';
import {ToggleRow} from '../../../components/forms/ToggleRow';
import {firstWeekMinutesOf, statedGoalOf, type Draft} from '../draft';
import {OptionList} from '../OptionList';
import {
  complaintOf,
  wantsNoPlan,
  type AnswerProps,
  type Question,
} from './Question';

const USUAL_MINUTES = [0, 30, 60, 120, 180, 240, 300].map(minutes => ({
  value: String(minutes),
  label: minutes === 0 ? 'None yet' : formatMinutes(minutes),
}));

const DAY_OPTIONS = WEEKDAYS.map(value => ({
  value,
  label: WEEKDAY_NAMES[value],
}));

function verbFor({type}: Draft): string {
  if (type === 'habit_walk') {
    return 'walk';
  }
  return type === 'health' ? 'walk or run' : 'run';
}

function StarterWeek({
  draft,
  onChange,
}: Pick<AnswerProps, 'draft' | 'onChange'>) {
  const isTaken = firstWeekMinutesOf(draft) === STARTER_WEEKLY_MIN;
  const take = {
    label: `Start with ${STARTER_WEEKLY_MIN} minutes`,
    onPress: () => onChange({minutes: String(STARTER_WEEKLY_MIN)}),
  };
  return (
    <Banner
      icon="seedling"
      title="Everyone starts somewhere"
      message={`${isTaken ? 'You will begin with' : 'We suggest'} ${STARTER_WEEKLY_MIN} minutes a week, in short, gentle sessions.`}
      action={isTaken ? undefined : take}
    />
  );
}

function WeeklyMinutes({draft, error, onChange, onNext}: AnswerProps) {
  const minutes = parseDecimal(draft.minutes);
  return (
    <>
      <TextField
        label="Minutes a week"
        value={draft.minutes}
        onChangeText={typed => onChange({minutes: typed})}
        onSubmitEditing={onNext}
        error={error}
        inputMode="numeric"
      />
      <Chips
        label="Usual amounts"
        options={USUAL_MINUTES}
        value={draft.minutes}
        onChange={chosen => onChange({minutes: chosen})}
      />
      {minutes !== null && minutes < STARTER_WEEKLY_MIN && (
        <StarterWeek draft={draft} onChange={onChange} />
      )}
      {minutes !== null && draft.type !== 'habit_walk' && (
        <ToggleRow
          title="I’m new to running"
          detail="Runs begin with walk breaks."
          value={statedGoalOf(draft)?.newToRunning ?? false}
          onChange={newToRunning => onChange({newToRunning})}
        />
      )}
    </>
  );
}

export const minutesQuestion: Question = {
  title: draft => `How much do you ${verbFor(draft)} in a week?`,
  hint: 'Think of the last month. Your first week starts from there.',
  hasField: true,
  isSkipped: wantsNoPlan,
  problem: ({draft}) =>
    draft.minutes.trim() === ''
      ? 'Enter your minutes, or choose an amount below.'
      : complaintOf(weeklyMinutesField, firstWeekMinutesOf(draft)),
  Answer: WeeklyMinutes,
};

export const daysQuestion: Question = {
  title: () => 'Which days can you train?',
  hint: 'Tick all that could work. Your plan may not need every one.',
  isSkipped: wantsNoPlan,
  problem({draft}) {
    const goal = statedGoalOf(draft);
    return goal && daysProblem(goal);
  },
  Answer: ({draft: {days}, onChange}) => (
    <OptionList
      label="Training days"
      role="checkbox"
      options={DAY_OPTIONS}
      isChosen={day => days.includes(day)}
      onPress={day =>
        onChange({
          days: days.includes(day)
            ? days.filter(other => other !== day)
            : [...days, day],
        })
      }
    />
  ),
};
