import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {colors} from '../../../theme';
import {Dialler} from '../../circle/sos/Dialler';

export function Referral({text}: {text: string}) {
  return (
    <Card
      title="Please get medical help"
      aside={<Icon name="exclamation-triangle" color="rust" />}
      style={styles.card}>
      <AppText selectable>{text}</AppText>
      <Dialler />
      <AppText variant="small">This did not use one of your messages.</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {backgroundColor: colors.paleAmber},
});
