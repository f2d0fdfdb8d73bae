import {useNavigation} from '@react-navigation/native';
import type {Contact} from '@stridekin/core/api/circle';
import {headlineOf} from '@stridekin/core/circle/wording';
import {formatAge} from '@stridekin/core/dateText';
import {capitalise} from '@stridekin/core/text';
import {StyleSheet} from 'react-native';
import {useOpenAlerts} from '../../../api/alerts';
import {ListRow} from '../../../components/ListRow';
import {useServerNow} from '../../../contexts/CircleContext';
import {colors} from '../../../theme';

/** The way back to these athletes' alerts, for as long as they stand. */
export function OpenAlertRows({athletes}: {athletes: Contact[]}) {
  const navigation = useNavigation();
  const now = useServerNow();
  const alerts = useOpenAlerts()?.filter(alert =>
    athletes.some(athlete => athlete.id === alert.athlete.id),
  );
  return alerts?.map(({id, cause, athlete, raisedAt}) => (
    <ListRow
      key={id}
      icon="exclamation-triangle"
      iconColor="red"
      title={headlineOf(cause, athlete.name)}
      detail={capitalise(formatAge(now - Date.parse(raisedAt)))}
      onPress={() => navigation.navigate('Alert', {id})}
      style={styles.row}
    />
  ));
}

const styles = StyleSheet.create({
  row: {backgroundColor: colors.paleRed},
});
