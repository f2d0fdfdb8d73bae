import {zodResolver} from '@hookform/resolvers/zod';
import {
  EVENT_ACTIVITIES,
  EVENT_METRICS,
  eventTermsSchema,
  type EventTerms,
} from '@stridekin/core/api/events';
import {addDays, type LocalDate} from '@stridekin/core/calendar';
import {EVENT_ACTIVITY_NAMES} from '@stridekin/core/events/wording';
import {capitalise} from '@stridekin/core/text';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useEventActions} from '../../api/events';
import {Button} from '../../components/Button';
import {DateField} from '../../components/forms/DateField';
import {Field} from '../../components/forms/Field';
import {SelectField} from '../../components/forms/SelectField';
import {FormText} from '../../components/forms/TextField';
import {ToggleRow} from '../../components/forms/ToggleRow';
import {useFormValue} from '../../components/forms/useFormValue';
import {NeedsConnection} from '../../components/NeedsConnection';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useToday} from '../../hooks/useTime';
import type {ScreenProps} from '../../navigation/routes';
import {newId} from '../../tasks/newId';

const ACTIVITY_OPTIONS = EVENT_ACTIVITIES.map(value => ({
  value,
  label: EVENT_ACTIVITY_NAMES[value],
}));
const METRIC_OPTIONS = EVENT_METRICS.map(value => ({
  value,
  label: capitalise(value),
}));

const fourWeeksOfRunning = (today: LocalDate): EventTerms => ({
  name: '',
  activity: 'run',
  metric: 'distance',
  startDate: today,
  endDate: addDays(today, 27),
  teamBased: true,
});

export function EventFormScreen({navigation, route}: ScreenProps<'EventForm'>) {
  const {event} = route.params;
  const today = useToday();
  const [id] = useState(() => event?.id ?? newId());
  const {create, change} = useEventActions(id);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(eventTermsSchema),
    defaultValues: event ?? fourWeeksOfRunning(today),
  });
  const activity = useFormValue(control, 'activity');
  const metric = useFormValue(control, 'metric');
  const startDate = useFormValue(control, 'startDate');
  const endDate = useFormValue(control, 'endDate');
  const teamBased = useFormValue(control, 'teamBased');
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async terms => {
    await (event ? change(terms) : create(terms));
    allowLeaving();
    navigation.popTo('Event', {id});
  });

  return (
    <Screen title={event ? 'Edit event' : 'New event'}>
      <NeedsConnection to="save an event" />
      <FormText
        control={control}
        name="name"
        label="Name"
        placeholder="Spring kilometres"
      />
      <SelectField label="Activity" options={ACTIVITY_OPTIONS} {...activity} />
      <Field label="What counts" error={metric.error}>
        <Segments
          isSetting
          label="What counts"
          options={METRIC_OPTIONS}
          {...metric}
        />
      </Field>
      <DateField label="First day" {...startDate} />
      <DateField label="Last day" {...endDate} />
      <ToggleRow
        title="Team event"
        detail={
          teamBased.value
            ? 'Everyone adds to one big total.'
            : 'Members compete for the best day.'
        }
        {...teamBased}
      />
      <Button label={event ? 'Save changes' : 'Create event'} onPress={save} />
    </Screen>
  );
}
