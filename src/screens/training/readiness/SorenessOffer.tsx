import {sessionsToSpare} from '@stridekin/core/plan/adapt/checkIn';
import type {Plan} from '@stridekin/core/plan/types';
import {nameWithDay, titleOf} from '@stridekin/core/plan/wording';
import {listInWords} from '@stridekin/core/text';
import {usePlanWrites} from '../../../api/planWrites';
import {Banner} from '../../../components/Banner';
import {useToday} from '../../../hooks/useTime';

export function SorenessOffer({plan}: {plan: Plan}) {
  const {edit} = usePlanWrites();
  const today = useToday();
  const sessions = sessionsToSpare(plan, today);
  if (sessions.length === 0) {
    return null;
  }

  const names = sessions.map(session =>
    session.date === today
      ? `today’s ${titleOf(session).toLowerCase()}`
      : nameWithDay(session),
  );

  async function easeAll() {
    for (const {id} of sessions) {
      await edit({type: 'ease', sessionId: id});
    }
  }

  return (
    <Banner
      tone="warning"
      icon="feather-alt"
      title="You are very sore"
      message={`Would you like to ease ${listInWords(names)}?`}
      action={{label: 'Ease my plan', onPress: easeAll}}
    />
  );
}
