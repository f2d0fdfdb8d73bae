import {useNavigation} from '@react-navigation/native';
import type {Import, ZipProgress} from '@stridekin/core/api/imports';
import {formatAge, formatDate} from '@stridekin/core/dateText';
import {plural} from '@stridekin/core/text';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ACTIVITY_ICONS} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Meter} from '../../components/Meter';
import {Pill} from '../../components/Pill';
import {useNow} from '../../hooks/useTime';
import {space} from '../../theme';
import {filesDone, STATUS_PILLS, tallyOf} from './importWording';

function Outcome({status, createdAt}: Import) {
  const ageMs = useNow() - Date.parse(createdAt);
  return (
    <View style={styles.outcome}>
      <Pill {...STATUS_PILLS[status]} />
      <AppText variant="small">{formatAge(ageMs)}</AppText>
    </View>
  );
}

function ZipRow({zip, progress}: {zip: Import; progress: ZipProgress}) {
  const navigation = useNavigation();
  const {id: zipId, fileName} = zip;
  const isUnpacking = zip.status === 'unpacking';
  const done = filesDone(progress);
  const soFar = `${done} of ${plural(progress.total, 'file')}. You can close the app meanwhile.`;
  return (
    <View style={styles.group}>
      <ListRow
        icon="file-archive"
        title={fileName}
        detail={isUnpacking ? soFar : tallyOf(progress)}
        trailing={<Outcome {...zip} />}
        onPress={() => navigation.navigate('ZipFiles', {zipId, fileName})}
      />
      {isUnpacking && (
        <Meter
          label={`Importing ${fileName}`}
          share={done / Math.max(progress.total, 1)}
        />
      )}
    </View>
  );
}

/** One file and how it ended, with a row for each workout that it led to. */
export function ImportRow({arrival}: {arrival: Import}) {
  const navigation = useNavigation();
  const {fileName, status, reason, workouts, progress} = arrival;
  if (progress) {
    return <ZipRow zip={arrival} progress={progress} />;
  }
  if (workouts.length === 0) {
    const isRefused = status === 'refused';
    return (
      <ListRow
        icon={isRefused ? 'exclamation-circle' : 'trash-alt'}
        iconColor={isRefused ? 'red' : 'muted'}
        title={fileName}
        detail={reason ?? 'You have since deleted this workout.'}
        trailing={<Outcome {...arrival} />}
      />
    );
  }
  return (
    <View style={styles.group}>
      {workouts.map(({id, type, title, date}) => (
        <ListRow
          key={id}
          icon={ACTIVITY_ICONS[type]}
          title={title}
          detail={`${formatDate(date, 'withYear')} · ${fileName}`}
          trailing={<Outcome {...arrival} />}
          onPress={() => navigation.navigate('Workout', {id})}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: space.xs},
  outcome: {alignItems: 'center', gap: space.xs},
});
