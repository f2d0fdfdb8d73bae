import {useNavigation} from '@react-navigation/native';
import {
  POLICIES,
  POLICY_NAMES,
  type PolicyName,
} from '@stridekin/core/policies/policies';
import {AppText} from '../../components/AppText';
import {Heading} from '../../components/Heading';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Pill} from '../../components/Pill';
import {Screen} from '../../components/Screen';
import {useAthlete} from '../../contexts/AthleteContext';
import {useSession} from '../../contexts/SessionContext';
import {tierName} from '../subscription/wording';
import {useGoalLine} from '../training/goal/GoalSummary';
import {ProgressCard} from '../workouts/progress/ProgressCard';
import {ExportRow} from './account/ExportRow';
import {SignOutRow} from './account/SignOutRow';
import {ContactRow} from './ContactRow';
import {Identity} from './Identity';

const POLICY_ICONS: Record<PolicyName, IconName> = {
  privacy: 'user-shield',
  limits: 'heartbeat',
  terms: 'file-contract',
};

function SetUpRows() {
  const {navigate} = useNavigation();
  const {tier} = useAthlete();
  return (
    <>
      <ListRow
        icon="cog"
        title="Settings"
        detail="Units, heart rate, voice, notifications"
        onPress={() => navigate('Settings')}
      />
      <ListRow
        icon="star"
        title="Subscription"
        trailing={
          <Pill
            label={tierName(tier)}
            color={tier === 'free' ? 'paleBlue' : 'paleAmber'}
          />
        }
        onPress={() => navigate('Subscription')}
      />
      <ListRow
        icon="link"
        title="Connections"
        detail="Watches and imported files"
        onPress={() => navigate('Connections')}
      />
    </>
  );
}

function TrainingRows() {
  const {navigate} = useNavigation();
  return (
    <>
      <Heading title="Your training" />
      <ListRow
        icon="bullseye"
        title="Goal"
        detail={useGoalLine()}
        onPress={() => navigate('Goal')}
      />
      <ListRow
        icon="history"
        title="History"
        onPress={() => navigate('History')}
      />
      <ListRow
        icon="file-pdf"
        title="PDF export"
        detail="Your plan, or a training report"
        onPress={() => navigate('PdfExport')}
      />
    </>
  );
}

function PolicyRows() {
  const {navigate} = useNavigation();
  return (
    <>
      <Heading title="Good to know" />
      {POLICY_NAMES.map(name => (
        <ListRow
          key={name}
          icon={POLICY_ICONS[name]}
          title={POLICIES[name].title}
          onPress={() => navigate('Policy', {name})}
        />
      ))}
    </>
  );
}

function AccountRows() {
  const {navigate} = useNavigation();
  return (
    <>
      <Heading title="Your account" />
      <ExportRow />
      <SignOutRow />
      <ListRow
        icon="trash-alt"
        iconColor="red"
        title="Delete account"
        onPress={() => navigate('DeleteAccount')}
      />
    </>
  );
}

export function ProfileTab() {
  const session = useSession();
  return (
    <Screen title="Profile" onRefresh={() => session.refresh()}>
      <Identity />
      <SetUpRows />
      <ProgressCard />
      <TrainingRows />
      <PolicyRows />
      <ContactRow />
      <AccountRows />
      <AppText variant="small" center>
        Stridekin {session.device.info.appVersion}
      </AppText>
    </Screen>
  );
}
