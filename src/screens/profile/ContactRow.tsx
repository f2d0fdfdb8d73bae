import {getContact} from '@stridekin/core/api/personalData';
import {useServerQuery} from '../../api/useServerQuery';
import {ListRow} from '../../components/ListRow';
import {useDevice} from '../../contexts/DeviceContext';

export function ContactRow() {
  const {links} = useDevice();
  const email = useServerQuery(getContact, {}).data?.email;
  if (!email) {
    return null;
  }
  return (
    <ListRow
      icon="envelope"
      title="Contact us"
      detail={email}
      onPress={() => links.openExternal(`mailto:${email}`)}
    />
  );
}
