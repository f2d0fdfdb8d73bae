import {useNavigation} from '@react-navigation/native';
import type {Contact} from '@stridekin/core/api/circle';
import {useCircleChanges} from '../../../api/circle';
import {Avatar} from '../../../components/Avatar';
import {ListRow, type ListRowProps} from '../../../components/ListRow';
import {useDialogs, type MenuItem} from '../../../contexts/DialogContext';
import {OptionsButton} from '../../../components/OptionsButton';

interface ContactRowProps extends Pick<
  ListRowProps,
  'detail' | 'style' | 'onPress'
> {
  contact: Contact & {linkId: string};
  /** The question asked before the link is ended. */
  parting: {title: string; message: string; confirmLabel: string};
}

export function ContactRow({contact, parting, ...row}: ContactRowProps) {
  const navigation = useNavigation();
  const {confirm} = useDialogs();
  const {endLink} = useCircleChanges();

  async function part() {
    if (await confirm({...parting, destructive: true})) {
      await endLink(contact.linkId);
    }
  }

  const options: MenuItem[] = [
    {
      label: 'Send a message',
      icon: 'comment',
      onPress: () =>
        navigation.navigate('Conversation', {contactId: contact.id}),
    },
    {
      label: parting.confirmLabel,
      icon: 'user-minus',
      destructive: true,
      onPress: part,
    },
  ];

  return (
    <ListRow
      isName
      {...row}
      title={contact.name}
      leading={<Avatar name={contact.name} />}
      controls={<OptionsButton title={contact.name} items={options} />}
    />
  );
}
