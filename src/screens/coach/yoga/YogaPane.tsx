import {useNavigation} from '@react-navigation/native';
import type {YogaRoutine} from '@stridekin/core/api/yoga';
import {formatMinutes} from '@stridekin/core/units';
import {useYogaRoutines} from '../../../api/yoga';
import {Icon} from '../../../components/Icon';
import {LineDrawing} from '../../../components/LineDrawing';
import {ListRow} from '../../../components/ListRow';
import {Loaded} from '../../../components/Loaded';
import {ScrollBody} from '../../../components/Screen';
import {YogaUpgrade} from './YogaUpgrade';

function RoutineRow({id, title, focus, seconds, cover, poses}: YogaRoutine) {
  const {navigate} = useNavigation();
  return (
    <ListRow
      leading={<LineDrawing drawing={cover} size={60} />}
      title={title}
      detail={`${formatMinutes(seconds / 60)} · ${focus}`}
      trailing={!poses && <Icon name="lock" size={14} color="muted" />}
      onPress={() => navigate('YogaRoutine', {id})}
    />
  );
}

export function YogaPane() {
  const library = useYogaRoutines();
  return (
    <ScrollBody onRefresh={library.refresh}>
      {library.data?.some(routine => !routine.poses) && <YogaUpgrade />}
      <Loaded query={library}>
        {routines =>
          routines.map(routine => <RoutineRow key={routine.id} {...routine} />)
        }
      </Loaded>
    </ScrollBody>
  );
}
