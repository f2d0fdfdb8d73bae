import {useNavigation} from '@react-navigation/native';
import {ListRow} from '../../components/ListRow';
import type {Routes} from '../../navigation/routes';
import {cardSurface} from '../../theme';

export function GuideRow({card}: {card?: Routes['MergeGuide']}) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="magic"
      title="Merge photos yourself"
      detail="A guide for an AI tool of your choice"
      onPress={() => navigation.navigate('MergeGuide', card)}
      style={cardSurface}
    />
  );
}
