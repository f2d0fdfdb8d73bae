import type {EventScope} from '@stridekin/core/api/events';
import {describeEvent} from '@stridekin/core/events/wording';
import {useState} from 'react';
import {useEvents} from '../../api/events';
import {Button} from '../../components/Button';
import type {EmptyStateProps} from '../../components/EmptyState';
import {ACTIVITY_ICONS} from '../../components/Icon';
import {Inline} from '../../components/Inline';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {Segments, type Option} from '../../components/Segments';
import {useToday} from '../../hooks/useTime';
import type {ScreenProps} from '../../navigation/routes';
import {EventStatusPill} from './EventStatusPill';

const SCOPES: Option<EventScope>[] = [
  {value: 'joined', label: 'Yours'},
  {value: 'discover', label: 'Discover'},
  {value: 'past', label: 'Past'},
];

const ICONS = {...ACTIVITY_ICONS, any: 'trophy'} as const;

const EMPTY: Record<EventScope, EmptyStateProps> = {
  joined: {
    icon: 'trophy',
    title: 'No events just now',
    message:
      'Add up your distance or minutes with friends. Start an event, or join one with its code.',
  },
  discover: {
    icon: 'binoculars',
    title: 'Nothing to join just now',
    message:
      'Events show here when your circle or people you follow take part.',
  },
  past: {
    icon: 'history',
    title: 'No past events',
    message: 'Your events move here a week after they end.',
  },
};

export function EventsScreen({navigation}: ScreenProps<'Events'>) {
  const [scope, setScope] = useState<EventScope>('joined');
  const events = useEvents(scope);
  const today = useToday();
  return (
    <Screen
      title="Events"
      fixed
      top={
        <Segments
          label="Events"
          options={SCOPES}
          value={scope}
          onChange={setScope}
        />
      }
      footer={
        <Inline>
          <Button
            label="New event"
            fill
            onPress={() => navigation.navigate('EventForm', {})}
          />
          <Button
            label="Join by code"
            kind="outline"
            fill
            onPress={() => navigation.navigate('JoinEvent')}
          />
        </Inline>
      }>
      <PagedList
        list={events}
        empty={EMPTY[scope]}
        renderRow={event => (
          <ListRow
            icon={ICONS[event.activity]}
            title={event.name}
            detail={describeEvent(event, today)}
            trailing={
              event.status === 'ended' && <EventStatusPill status="ended" />
            }
            onPress={() => navigation.navigate('Event', {id: event.id})}
          />
        )}
      />
    </Screen>
  );
}
