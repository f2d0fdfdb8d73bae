import type {AlertReport} from '@stridekin/core/api/alerts';
import {ageOf, formatCoordinates} from '@stridekin/core/circle/position';
import {NO_EMERGENCY_SERVICES} from '@stridekin/core/circle/wording';
import {formatAge} from '@stridekin/core/dateText';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {NotLoaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {useCircleTasks, useServerNow} from '../../../contexts/CircleContext';
import {useDialogs} from '../../../contexts/DialogContext';
import {useObservable} from '../../../hooks/useObservable';
import {useNow} from '../../../hooks/useTime';
import type {ScreenProps} from '../../../navigation/routes';
import {cardSurface} from '../../../theme';
import {SharingToggle} from '../live/SharingToggle';
import {Dialler} from './Dialler';
import {RecipientRows} from './RecipientRows';
import {useOwnAlertIds, useSosProgress} from './useSosProgress';

/** Shown offline too, since an emergency call may get through where data does not. */
function PositionRow({report}: {report?: AlertReport}) {
  const fix = useObservable(useCircleTasks().sos.state).sos?.fix;
  const serverNow = useServerNow();
  const now = useNow();

  function describe() {
    if (report?.position) {
      const age = formatAge(ageOf(report.position, serverNow));
      return {
        title: formatCoordinates(report.position),
        detail: `Position in the alert, taken ${age}`,
      };
    }
    if (fix) {
      return {
        title: formatCoordinates(fix),
        detail: `Your position, taken ${formatAge(now - fix.t)}`,
      };
    }
    return {
      title: 'No position yet',
      detail: 'Tell someone where you are if you can',
    };
  }

  return <ListRow icon="map-marker-alt" {...describe()} style={cardSurface} />;
}

export function SosScreen({route, navigation}: ScreenProps<'Sos'>) {
  const {id} = route.params;
  const {sos, backBy} = useCircleTasks();
  const {confirm} = useDialogs();
  const {stage, report, description} = useSosProgress(id, {poll: true});
  const ownAlertIds = useOwnAlertIds();
  const isOver = stage === 'cancelling' || report.data?.status === 'cancelled';
  const isOpen = description !== undefined && !isOver;

  async function cancel() {
    const isSure = await confirm({
      title: 'Cancel the alert?',
      message: 'Your circle is told that you no longer need help.',
      confirmLabel: "I'm safe, cancel it",
      cancelLabel: 'Keep the alert',
    });
    if (isSure) {
      // "I'm safe" answers for every alert, if the athlete sent several.
      new Set([id, ...ownAlertIds]).forEach(each => sos.cancel(each));
      backBy.clearIfFired();
    }
  }

  return (
    <Screen
      title={report.data?.cause === 'overdue' ? 'Overdue alert' : 'Your SOS'}
      footer={
        <>
          <AppText variant="label" center>
            {NO_EMERGENCY_SERVICES}
          </AppText>
          <Dialler kind={isOpen ? 'danger' : 'outline'} />
          {isOpen ? (
            <Button kind="outline" label="Cancel alert" onPress={cancel} />
          ) : (
            <Button label="Done" onPress={navigation.goBack} />
          )}
        </>
      }>
      {description ? <Banner {...description} /> : <NotLoaded {...report} />}
      {stage === 'givenUp' && (
        <Button
          kind="danger"
          icon="redo"
          label="Send again"
          onPress={() => sos.raise()}
        />
      )}
      {isOpen && (
        <>
          <RecipientRows recipients={report.data?.recipients ?? []} />
          <PositionRow report={report.data} />
          <SharingToggle />
          <AppText variant="caption" center>
            The alert follows you for 10 minutes, and for as long as you share
            your location.
          </AppText>
        </>
      )}
    </Screen>
  );
}
