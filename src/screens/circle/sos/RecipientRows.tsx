import {useNavigation} from '@react-navigation/native';
import type {Recipient} from '@stridekin/core/api/alerts';
import {StyleSheet} from 'react-native';
import {ListRow, type ListRowProps} from '../../../components/ListRow';
import {colors} from '../../../theme';

function lookOf({
  responding,
  reached,
  emailed,
}: Recipient): Partial<ListRowProps> {
  if (responding) {
    return {
      detail: 'On it',
      icon: 'hands-helping',
      iconColor: 'green',
      style: styles.responding,
    };
  }
  if (reached) {
    return {
      detail: 'Reached in the app',
      icon: 'check-circle',
      iconColor: 'green',
    };
  }
  if (emailed) {
    return {detail: 'Emailed', icon: 'envelope', iconColor: 'rust'};
  }
  return {detail: 'Not reached', icon: 'clock', iconColor: 'muted'};
}

/** How far the alert has got with each member, those who have answered first. */
export function RecipientRows({recipients}: {recipients: Recipient[]}) {
  const navigation = useNavigation();
  return [...recipients]
    .sort((a, b) => Number(b.responding) - Number(a.responding))
    .map(recipient => (
      <ListRow
        key={recipient.id}
        {...lookOf(recipient)}
        title={recipient.name}
        onPress={() =>
          navigation.navigate('Conversation', {contactId: recipient.id})
        }
      />
    ));
}

const styles = StyleSheet.create({
  responding: {backgroundColor: colors.paleGreen},
});
