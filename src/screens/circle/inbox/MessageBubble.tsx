import {formatMoment} from '@stridekin/core/dateText';
import type {CircleMessage} from '../../../api/inbox';
import {AppText} from '../../../components/AppText';
import {Bubble} from '../../../components/chat/Bubble';
import {useDevice} from '../../../contexts/DeviceContext';

const UNSENT = {waiting: 'Not sent yet', parked: 'Could not be sent'};

export function MessageBubble({message}: {message: CircleMessage}) {
  const {text, isOwn, sentAt, state} = message;
  const timeZone = useDevice().info.timeZone();
  const note =
    state === 'delivered' ? formatMoment(sentAt, timeZone) : UNSENT[state];
  return (
    <Bubble text={text} isOwn={isOwn}>
      <AppText variant="small" color={isOwn ? 'paleBlue' : 'muted'}>
        {isOwn ? `You · ${note}` : note}
      </AppText>
    </Bubble>
  );
}
