import {
  ACTIVITIES,
  ACTIVITY_NAMES,
  type Activity,
} from '@stridekin/core/workout/activity';
import {Chips} from '../../components/Chips';
import {SelectField} from '../../components/forms/SelectField';
import {ACTIVITY_ICONS} from '../../components/Icon';

const TYPES = ACTIVITIES.map(type => ({
  value: type,
  label: ACTIVITY_NAMES[type],
  icon: ACTIVITY_ICONS[type],
}));

interface TypeChoice<Value> {
  value: Value;
  onChange(value: Value): void;
}

export function TypeField(props: TypeChoice<Activity> & {hint?: string}) {
  return <SelectField label="Type" options={TYPES} {...props} />;
}

/** No value stands for all types. */
export function TypeFilter(props: TypeChoice<Activity | undefined>) {
  const options = [{value: undefined, label: 'All'}, ...TYPES];
  return <Chips scroll label="Type of workout" options={options} {...props} />;
}
