import {useNavigation} from '@react-navigation/native';
import type {Recipient} from '@stridekin/core/api/alerts';
import {Avatar} from '../../../components/Avatar';
import {ListRow} from '../../../components/ListRow';
import {Pill} from '../../../components/Pill';

function pillFor({responding, reached, emailed}: Recipient) {
  if (responding) {
    return <Pill label="On it" icon="hands-helping" color="paleGreen" />;
  }
  if (reached) {
    return <Pill label="Reached" icon="check" color="paleGreen" />;
  }
  if (emailed) {
    return <Pill label="Emailed" icon="envelope" color="paleAmber" />;
  }
  return <Pill label="Not reached" icon="clock" color="track" />;
}

export function RecipientRow({recipient}: {recipient: Recipient}) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={recipient.name}
      leading={<Avatar name={recipient.name} />}
      trailing={pillFor(recipient)}
      onPress={() =>
        navigation.navigate('Conversation', {contactId: recipient.id})
      }
    />
  );
}
