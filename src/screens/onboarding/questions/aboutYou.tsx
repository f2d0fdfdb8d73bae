import {settingsSchema} from '@stridekin/core/api/account';
import {capitalise} from '@stridekin/core/text';
import {UNIT_NAMES, UNITS} from '@stridekin/core/units';
import {TextField} from '../../../components/forms/TextField';
import {OptionList} from '../OptionList';
import {complaintOf, type Question} from './Question';

export const UNIT_OPTIONS = UNITS.map(value => ({
  value,
  label: capitalise(UNIT_NAMES[value].many),
}));

export const nameQuestion: Question = {
  title: () => 'What should we call you?',
  hint: 'Friends and family will know you by this name.',
  hasField: true,
  problem: ({draft}) =>
    complaintOf(settingsSchema.shape.displayName, draft.displayName),
  Answer: ({draft, error, onChange, onNext}) => (
    <TextField
      label="Your name"
      value={draft.displayName}
      onChangeText={displayName => onChange({displayName})}
      onSubmitEditing={onNext}
      error={error}
      autoComplete="name"
      autoCapitalize="words"
      enterKeyHint="next"
    />
  ),
};

export const unitsQuestion: Question = {
  title: () => 'Kilometres or miles?',
  hint: 'For distances, paces and splits.',
  Answer: ({draft, onChange}) => (
    <OptionList
      label="Units"
      role="radio"
      options={UNIT_OPTIONS}
      isChosen={units => units === draft.units}
      onPress={units => onChange({units})}
    />
  ),
};
