import {useNavigation} from '@react-navigation/native';
import {Chip} from '../../../components/Chips';
import {ListRow} from '../../../components/ListRow';
import {StatusStrip} from '../../../components/StatusStrip';
import {cardSurface} from '../../../theme';
import {useBackBy} from './useBackBy';

function useBackByLink() {
  const navigation = useNavigation();
  const {summary} = useBackBy();
  const link = {
    icon: 'stopwatch',
    onPress: () => navigation.navigate('BackBy'),
  } as const;
  return {summary, link};
}

export function BackByRow() {
  const {summary, link} = useBackByLink();
  return (
    <ListRow
      {...link}
      title="Back-by timer"
      detail={summary?.label ?? 'Alerts your circle if you are late'}
      style={cardSurface}
    />
  );
}

export function BackByChip() {
  const {summary, link} = useBackByLink();
  return <Chip {...link} label={summary?.label ?? 'Back-by timer'} />;
}

export function BackByStrip() {
  const {summary, link} = useBackByLink();
  return (
    summary && (
      <StatusStrip
        {...link}
        label={summary.label}
        color={summary.needsCare ? 'rust' : 'navy'}
      />
    )
  );
}
