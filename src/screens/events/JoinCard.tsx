import type {EventDetail} from '@stridekin/core/api/events';
import {useEventActions} from '../../api/events';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';

export const WHAT_OTHERS_SEE =
  'Those who can open the event see your name, total and best day, never your routes.';

export function JoinCard({event}: {event: EventDetail}) {
  const {join} = useEventActions(event.id);
  return (
    <Card title={`Organised by ${event.ownerName}`}>
      <AppText variant="caption">{WHAT_OTHERS_SEE}</AppText>
      <Button label="Join event" onPress={join} />
    </Card>
  );
}
