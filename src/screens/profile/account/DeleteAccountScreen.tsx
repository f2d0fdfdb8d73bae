import {
  BILLING_GOES_ON,
  DELETION_REMOVES,
} from '@stridekin/core/account/deletion';
import {deleteAccount} from '@stridekin/core/api/personalData';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {NeedsConnection} from '../../../components/NeedsConnection';
import {Screen} from '../../../components/Screen';
import {useAccount} from '../../../contexts/AccountContext';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useDialogs} from '../../../contexts/DialogContext';
import {useNotice} from '../../../contexts/NoticeContext';
import {useSession} from '../../../contexts/SessionContext';
import type {ScreenProps} from '../../../navigation/routes';
import {ExportRow} from './ExportRow';
import {useUnfinished} from './useUnfinished';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>) {
  const account = useAccount();
  const {api} = useSession();
  const {email, tier} = useAthlete();
  const {confirm} = useDialogs();
  const showNotice = useNotice();
  const showUnfinished = useUnfinished();

  const ask = () =>
    confirm({
      title: 'Delete your account?',
      message: `Everything kept for ${email} is removed, and cannot be brought back.`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      destructive: true,
    });

  async function remove() {
    if (showUnfinished() || !(await ask())) {
      return;
    }
    await api.call(deleteAccount, {});
    await account.wipe();
    showNotice('Your account is deleted.');
  }

  const manageSubscription = {
    label: 'Manage subscription',
    onPress: () => navigation.navigate('Subscription'),
  };

  return (
    <Screen
      title="Delete account"
      footer={
        <Button label="Delete my account" kind="danger" onPress={remove} />
      }>
      <NeedsConnection to="delete your account" />
      <Banner
        tone="warning"
        title="Store billing goes on"
        message={BILLING_GOES_ON}
        action={tier === 'free' ? undefined : manageSubscription}
      />
      <Card title="This cannot be undone">
        <AppText>{DELETION_REMOVES}</AppText>
        <AppText>
          What Stridekin keeps on this phone goes too, even if it has not
          synced.
        </AppText>
      </Card>
      <ExportRow detail="Keep a copy before you go" />
    </Screen>
  );
}
