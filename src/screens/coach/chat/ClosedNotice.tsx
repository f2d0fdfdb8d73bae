import type {CoachAccess} from '@stridekin/core/api/coach';
import {formatDate} from '@stridekin/core/dateText';
import {TIER_BENEFITS, TIERS} from '@stridekin/core/tiers';
import {Banner} from '../../../components/Banner';
import {UpgradePrompt} from '../../subscription/UpgradePrompt';

const USED_UP = 'Out of messages';

function LimitReached({coachMessages, renewsOn}: CoachAccess) {
  const renewal = `They renew on ${formatDate(renewsOn, 'long')}.`;
  const tier = TIERS.find(
    each => TIER_BENEFITS[each].coachMessagesPerMonth > coachMessages,
  );
  if (!tier) {
    return <Banner icon="lock" title={USED_UP} message={renewal} />;
  }
  const {name, coachMessagesPerMonth} = TIER_BENEFITS[tier];
  return (
    <UpgradePrompt
      title={USED_UP}
      message={`${renewal} ${name} gives you ${coachMessagesPerMonth} a month.`}
      tier={tier}
    />
  );
}

/** Why the coach cannot be asked. */
export function ClosedNotice(usage: CoachAccess) {
  if (!usage.isAvailable) {
    return (
      <Banner
        title="The coach is unavailable"
        message="Nothing that you send is counted. Your plan, readiness and tips work as usual."
      />
    );
  }
  return <LimitReached {...usage} />;
}
