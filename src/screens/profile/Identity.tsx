import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {IconButton} from '../../components/IconButton';
import {Inline} from '../../components/Inline';
import {useAthlete} from '../../contexts/AthleteContext';

export function Identity() {
  const {navigate} = useNavigation();
  const {displayName, email} = useAthlete();
  return (
    <Inline gap="m">
      <Avatar name={displayName || email} size={72} />
      <View style={styles.names}>
        <AppText variant="heading" numberOfLines={2}>
          {displayName}
        </AppText>
        <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </AppText>
      </View>
      <IconButton
        icon="pen"
        label="Edit your details"
        disc="white"
        onPress={() => navigate('PersonalDetails')}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  names: {flex: 1, gap: 2},
});
