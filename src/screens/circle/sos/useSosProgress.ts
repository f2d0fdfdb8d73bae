import {useAlertReport, useOpenAlerts} from '../../../api/alerts';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useCircleTasks} from '../../../contexts/CircleContext';
import {useObservable} from '../../../hooks/useObservable';
import {describeSos, type LocalStage} from './describeSos';

/** How far one of the athlete's own alerts has got. */
export function useSosProgress(id: string, {poll = false} = {}) {
  const {sos, cancelling} = useObservable(useCircleTasks().sos.state);
  // The alert may have arrived although its confirmation never did.
  const isOnServer = useOpenAlerts()?.some(alert => alert.id === id);
  const sentStage = sos?.id === id ? sos.stage : undefined;
  const ownStage = isOnServer ? 'stored' : sentStage;
  const stage: LocalStage = cancelling.includes(id) ? 'cancelling' : ownStage;
  const enabled = stage === undefined || stage === 'stored';
  const report = useAlertReport(id, {enabled, poll});
  return {stage, report, description: describeSos(stage, report.data)};
}

/** The athlete's alerts that still stand for their circle, this phone's first. */
export function useOwnAlertIds(): string[] {
  const {sos, cancelling} = useObservable(useCircleTasks().sos.state);
  const {id: ownId} = useAthlete();
  const onServer = (useOpenAlerts() ?? [])
    .filter(alert => alert.athlete.id === ownId)
    .map(alert => alert.id);
  return [...(sos ? [sos.id] : []), ...cancelling, ...onServer];
}
