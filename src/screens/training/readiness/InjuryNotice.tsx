import type {Plan} from '@stridekin/core/plan/types';
import {INJURY_NOTICE} from '@stridekin/core/readiness/score';
import {usePlanWrites} from '../../../api/planWrites';
import {Banner} from '../../../components/Banner';
import {useDialogs} from '../../../contexts/DialogContext';

/** Stays for as long as an injury does, with the way to clear it. */
export function InjuryNotice({plan: {injury}}: {plan: Plan}) {
  const {edit} = usePlanWrites();
  const {confirm} = useDialogs();
  if (!injury) {
    return null;
  }

  async function clear() {
    const isSure = await confirm({
      title: 'Ready to train again?',
      message:
        'Come back once you can walk briskly without pain. Your plan will restart gently.',
      confirmLabel: 'Clear my injury',
      cancelLabel: 'Not yet',
    });
    if (isSure) {
      await edit({type: 'clear_injury'});
    }
  }

  return (
    <Banner
      tone="warning"
      icon="first-aid"
      title={`Resting ${injury.area ? `your ${injury.area.toLowerCase()}` : 'an injury'}`}
      message={INJURY_NOTICE}
      action={{label: 'I have recovered', onPress: clear}}
    />
  );
}
