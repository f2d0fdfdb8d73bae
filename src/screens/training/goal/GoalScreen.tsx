import {useNavigation} from '@react-navigation/native';
import {formatDate} from '@stridekin/core/dateText';
import {OUTLOOK_NAMES, outlookOf} from '@stridekin/core/fitness/outlook';
import type {Goal, Plan} from '@stridekin/core/plan/types';
import {isRaceOver} from '@stridekin/core/plan/weeks';
import {WEEKDAY_NAMES} from '@stridekin/core/plan/wording';
import {listInWords} from '@stridekin/core/text';
import {usePlanWrites} from '../../../api/planWrites';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Inline} from '../../../components/Inline';
import {ListRow} from '../../../components/ListRow';
import {Screen} from '../../../components/Screen';
import {useDialogs} from '../../../contexts/DialogContext';
import {useToday} from '../../../hooks/useTime';
import {WithPlan} from '../WithPlan';
import {Alternatives} from './Alternatives';
import {ForecastCard} from './ForecastCard';
import {OUTLOOK_ICONS, useGoalLine} from './GoalSummary';
import {PlanOverview} from './PlanOverview';
import {RaceCard} from './RaceCard';

function GoalOutlook({plan}: {plan: Plan}) {
  const {setGoal} = usePlanWrites();
  const {confirm} = useDialogs();
  const outlook = outlookOf(plan, useToday());
  const {icon, iconColor} = OUTLOOK_ICONS[outlook.status];

  async function switchTo(goal: Goal, title: string) {
    const message = 'A new plan starts today. Your past sessions are kept.';
    if (
      await confirm({
        title: `${title}?`,
        message,
        confirmLabel: 'Change my goal',
      })
    ) {
      await setGoal(goal);
    }
  }

  return (
    <>
      <Card>
        <Inline>
          <Icon name={icon} size={22} color={iconColor} />
          <AppText role="heading" variant="heading">
            {OUTLOOK_NAMES[outlook.status]}
          </AppText>
        </Inline>
        {outlook.reasons.map(reason => (
          <AppText key={reason} color="muted">
            {reason}
          </AppText>
        ))}
      </Card>
      {outlook.status === 'not_ready' && (
        <Alternatives plan={plan} onChoose={switchTo} />
      )}
      <ForecastCard plan={plan} outlook={outlook} />
    </>
  );
}

function GoalChanges({goal}: {goal: Goal}) {
  const {navigate} = useNavigation();
  return (
    <>
      <ListRow
        icon="bullseye"
        title="Change goal"
        detail="Your past sessions are kept."
        onPress={() => navigate('ChangeGoal')}
      />
      {goal.targetDate !== null && (
        <ListRow
          icon="flag-checkered"
          title="Change race date"
          detail={formatDate(goal.targetDate, 'full')}
          onPress={() => navigate('ChangeGoal', {part: 'date'})}
        />
      )}
      <ListRow
        icon="calendar-week"
        title="Change training days"
        detail={listInWords(goal.daysAvailable.map(day => WEEKDAY_NAMES[day]))}
        onPress={() => navigate('ChangeGoal', {part: 'days'})}
      />
    </>
  );
}

function GoalSections({plan}: {plan: Plan}) {
  const isOver = isRaceOver(plan, useToday());
  return (
    <>
      {isOver ? <RaceCard plan={plan} /> : <GoalOutlook plan={plan} />}
      <PlanOverview plan={plan} />
      {!isOver && <GoalChanges goal={plan.goal} />}
    </>
  );
}

export function GoalScreen() {
  return (
    <Screen title="Your goal" subtitle={useGoalLine()}>
      <WithPlan>{plan => <GoalSections plan={plan} />}</WithPlan>
    </Screen>
  );
}
