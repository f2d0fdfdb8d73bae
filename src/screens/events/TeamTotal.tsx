import type {EventDetail} from '@stridekin/core/api/events';
import type {Scale} from '@stridekin/core/events/wording';
import {plural} from '@stridekin/core/text';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';

/** Large in a team event, and a quiet line where the best days lead. */
export function TeamTotal({event, scale}: {event: EventDetail; scale: Scale}) {
  const members = plural(event.participantCount, 'member');
  if (!event.teamBased) {
    return (
      <AppText variant="caption" center>
        Team total {scale.format(event.teamTotal)} · {members}
      </AppText>
    );
  }
  return (
    <Card>
      <AppText variant="hero" center maxFontSizeMultiplier={1}>
        {scale.figure(event.teamTotal)}
        <AppText variant="figure"> {scale.unit}</AppText>
      </AppText>
      <AppText variant="caption" center>
        Team total · {members}
      </AppText>
    </Card>
  );
}
