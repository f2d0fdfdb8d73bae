import type {Alert, AlertReport} from '@stridekin/core/api/alerts';
import {headlineOf, WHAT_TO_DO} from '@stridekin/core/circle/wording';
import {formatAge} from '@stridekin/core/dateText';
import {capitalise, listInWords} from '@stridekin/core/text';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {EmptyState} from '../../../components/EmptyState';
import {Icon} from '../../../components/Icon';
import {Inline} from '../../../components/Inline';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useServerNow} from '../../../contexts/CircleContext';
import {cardSurface, colors, space} from '../../../theme';
import {PositionMap} from '../PositionMap';

/** The alert as its frame brought it, or the fuller report once that is read. */
export type KnownAlert = Alert & Partial<AlertReport>;

export function AlertDetails({alert}: {alert: KnownAlert}) {
  const {athlete, cause, position, recipients = []} = alert;
  const {id: ownId} = useAthlete();
  const age = formatAge(useServerNow() - Date.parse(alert.raisedAt));
  const helpers = recipients
    .filter(member => member.responding && member.id !== ownId)
    .map(member => member.name);

  if (alert.status === 'cancelled') {
    return (
      <EmptyState
        icon="check"
        title={headlineOf('cancelled', athlete.name)}
        message="They no longer ask for help, and the alert's position has been erased."
      />
    );
  }
  return (
    <>
      <Inline
        role="alert"
        aria-live="assertive"
        gap="m"
        style={styles.headline}>
        <Icon name="exclamation-triangle" size={28} color="white" />
        <View style={styles.words}>
          <AppText role="heading" variant="heading" color="white">
            {headlineOf(cause, athlete.name)}
          </AppText>
          <AppText variant="caption" color="white">
            {cause === 'sos'
              ? capitalise(age)
              : `Due back ${age}. Their phone may just be off.`}
          </AppText>
        </View>
      </Inline>
      {position ? (
        <PositionMap isAlert name={athlete.name} position={position} />
      ) : (
        <Banner
          tone="warning"
          icon="map-marker-alt"
          title="No position yet"
          message="It appears here if their phone finds one."
        />
      )}
      {helpers.length > 0 && (
        <Banner
          tone="good"
          icon="hands-helping"
          message={`${listInWords(helpers)} ${helpers.length > 1 ? 'are' : 'is'} on it.`}
        />
      )}
      <AppText variant="caption" color="text">
        {WHAT_TO_DO}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  headline: {...cardSurface, padding: space.l, backgroundColor: colors.red},
  words: {flex: 1},
});
