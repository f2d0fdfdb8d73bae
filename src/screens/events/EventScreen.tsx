import type {EventDetail} from '@stridekin/core/api/events';
import {
  describeEvent,
  scaleOf,
  whatCounts,
} from '@stridekin/core/events/wording';
import {useEvent, useStandings} from '../../api/events';
import {AppText} from '../../components/AppText';
import {Heading} from '../../components/Heading';
import {NotLoaded} from '../../components/Loaded';
import {NeedsConnection} from '../../components/NeedsConnection';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {useSession} from '../../contexts/SessionContext';
import {useToday} from '../../hooks/useTime';
import type {ScreenProps} from '../../navigation/routes';
import {EventStatusPill} from './EventStatusPill';
import {JoinCard} from './JoinCard';
import {ParticipantActions} from './ParticipantActions';
import {Podium, PODIUM_PLACES} from './Podium';
import {StandingRow} from './StandingRow';
import {TeamTotal} from './TeamTotal';

// Further down than this, the athlete's own row is also shown at the top.
const ROWS_IN_SIGHT = 10;

interface ScoresProps {
  event: EventDetail;
  standings: ReturnType<typeof useStandings>;
}

function Scores({event, standings}: ScoresProps) {
  const session = useSession();
  const {id: ownId, units} = useAthlete();
  const scale = scaleOf(event.metric, units);
  const ranked = standings.data ?? [];
  const leaders = ranked
    .slice(0, PODIUM_PLACES)
    .filter(standing => standing.bestDate)
    .map(each => (each.id === ownId ? {...each, displayName: 'You'} : each));
  const isInSight = ranked.slice(0, ROWS_IN_SIGHT).some(({id}) => id === ownId);
  return (
    <PagedList
      list={{
        ...standings,
        data: standings.data?.slice(leaders.length),
        refresh: () => session.refresh(),
      }}
      renderRow={standing => <StandingRow standing={standing} scale={scale} />}
      header={
        <>
          <NeedsConnection to="see the latest totals" />
          <TeamTotal event={event} scale={scale} />
          {!event.joined && event.status !== 'ended' && (
            <JoinCard event={event} />
          )}
          {!event.standing?.bestDate && event.status !== 'ended' && (
            <AppText variant="caption" center>
              {whatCounts(event)}
            </AppText>
          )}
          <Heading
            title="Best days"
            aside={<AppText variant="caption">{scale.unit} in one day</AppText>}
          />
          {leaders.length > 0 && <Podium leaders={leaders} scale={scale} />}
          {event.standing && !isInSight && (
            <StandingRow standing={event.standing} scale={scale} />
          )}
        </>
      }
    />
  );
}

export function EventScreen({route}: ScreenProps<'Event'>) {
  const query = useEvent(route.params.id);
  const standings = useStandings(route.params.id);
  const today = useToday();
  const event = query.data;
  if (!event) {
    return (
      <Screen title="Event">
        <NotLoaded {...query} />
      </Screen>
    );
  }
  return (
    <Screen
      title={event.name}
      subtitle={describeEvent(event, today)}
      actions={<EventStatusPill status={event.status} />}
      footer={
        event.joinCode && (
          <ParticipantActions event={event} joinCode={event.joinCode} />
        )
      }
      fixed>
      <Scores event={event} standings={standings} />
    </Screen>
  );
}
