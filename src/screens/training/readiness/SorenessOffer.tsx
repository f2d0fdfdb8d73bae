import {sessionsToSpare} from '@stridekin/core/plan/adapt/checkIn';
import type {Plan} from '@stridekin/core/plan/types';
import {nameWithDay} from '@stridekin/core/plan/wording';
import {listInWords} from '@stridekin/core/text';
import {usePlanWrites} from '../../../api/planWrites';
import {Banner} from '../../../components/Banner';
import {useToday} from '../../../hooks/useTime';

export function SorenessOffer({plan}: {plan: Plan}) {
  const {edit} = usePlanWrites();
  const sessions = sessionsToSpare(plan, useToday());
  if (sessions.length === 0) {
    return null;
  }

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
      message={`Would you like to ease ${listInWords(sessions.map(nameWithDay))}?`}
      action={{label: 'Ease my plan', onPress: easeAll}}
    />
  );
}
