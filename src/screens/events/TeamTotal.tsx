import type {EventDetail} from '@stridekin/core/api/events';
import type {Scale} from '@stridekin/core/events/wording';
import {plural} from '@stridekin/core/text';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';

/** Large in a team event, and a quiet line where the best days lead. */
export function TeamTotal({event, scale}: {event: EventDetail; scale: Scale}) {
  const total = scale.format(event.teamTotal);
  const members = plural(event.participantCount, 'member');
  if (!event.teamBased) {
    return (
      <AppText variant="caption" center>
        Team total {total} · {members}
      </AppText>
    );
  }
  return (
    <Card>
      <AppText variant="hero" center>
        {total}
      </AppText>
      <AppText variant="caption" center>
        Team total · {members}
      </AppText>
    </Card>
  );
}
