import {randomUUID} from 'node:crypto';

export const TAB_PANES = [
  ['Home'],
  ...['plan', 'coach', 'tips', 'yoga'].map(section => ['Training', {section}]),
  ...['start', 'history'].map(pane => ['Record', {pane}]),
  ['Stories'],
  ...['members', 'pending', 'watching'].map(pane => ['Circle', {pane}]),
  ['Profile'],
];

/** The account's own things; where it has none, one that does not exist. */
async function paramsFor(get) {
  const gone = randomUUID();
  const first = async (path, isWanted = () => true) =>
    (await get(path)).items?.find(isWanted);

  const workout = await first('/workouts', ({type}) => type === 'run');
  const event = await first('/events');
  const story = await first('/stories');
  const routine = await first('/yoga/routines');
  const alert = await first('/inbox', ({kind}) => kind === 'overdue');
  const athlete = (await get('/circle')).watching.find(({sharing}) => sharing);
  const ofWorkout = {id: workout?.id ?? gone};
  const ofEvent = {id: event?.id ?? gone};
  const file = {uri: 'data:application/pdf,', name: 'plan.pdf'};
  return {
    Alert: {id: alert?.alertId ?? gone},
    Conversation: {contactId: athlete?.id ?? gone},
    EditWorkout: ofWorkout,
    Event: ofEvent,
    EventForm: {event},
    EventMembers: ofEvent,
    LiveView: {athleteId: athlete?.id ?? gone},
    NewStory: {workoutId: ofWorkout.id},
    PdfPreview: {title: 'Plan', file},
    PlanDay: {date: workout?.date ?? '2027-03-01'},
    Policy: {name: 'privacy'},
    ShareStudio: {workoutId: workout?.id},
    Sos: {id: gone},
    StoryPhoto: story ?? {mediaKey: gone, authorName: 'Ana'},
    TrimWorkout: ofWorkout,
    Workout: ofWorkout,
    YogaRoutine: {id: routine?.id ?? gone},
    ZipFiles: {zipId: gone, fileName: 'history.zip'},
  };
}

/** A route to each pane of each tab, and to every other screen of the stack. */
export async function everyScreen(routeNames, get) {
  const params = await paramsFor(get);
  const tabs = TAB_PANES.map(([screen, pane = {}]) => ({
    title: [screen, ...Object.values(pane)].join('-'),
    route: {name: 'Tabs', params: {screen, params: pane}},
  }));
  const others = routeNames
    .filter(name => name !== 'Tabs')
    .map(name => ({title: name, route: {name, params: params[name]}}));
  return [...tabs, ...others];
}
