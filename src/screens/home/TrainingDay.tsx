import type {Plan} from '@stridekin/core/plan/types';
import {hasReachedRace, weekOn} from '@stridekin/core/plan/weeks';
import {Banner} from '../../components/Banner';
import {useToday} from '../../hooks/useTime';
import {RaceCard} from '../training/goal/RaceCard';
import {usePlanNews} from '../training/plan/usePlanNews';
import {InjuryNotice} from '../training/readiness/InjuryNotice';
import {SorenessOffer} from '../training/readiness/SorenessOffer';
import {ReadinessHero} from './ReadinessHero';
import {TodayCard} from './TodayCard';

function PlanNews({plan}: {plan: Plan}) {
  const news = usePlanNews(plan);
  const isEasingBack = weekOn(plan, useToday())?.phase === 'return';
  if (!news || !isEasingBack || plan.injury) {
    return null;
  }
  return <Banner icon="seedling" title="Easing back in" message={news} />;
}

/** The top of Home for an athlete with a goal. */
export function TrainingDay({
  plan,
  isCompact,
}: {
  plan: Plan;
  isCompact: boolean;
}) {
  const today = useToday();
  return (
    <>
      <ReadinessHero plan={plan} isCompact={isCompact} />
      {hasReachedRace(plan, today) ? (
        <RaceCard plan={plan} />
      ) : (
        <TodayCard plan={plan} />
      )}
      <InjuryNotice plan={plan} />
      <SorenessOffer plan={plan} />
      <PlanNews plan={plan} />
    </>
  );
}
