import {blockPerson, type Named} from '@stridekin/core/api/people';
import {
  REASON_NAMES,
  REPORT_REASONS,
  sendReport,
  type ReportReason,
} from '@stridekin/core/api/reports';
import {usePeopleChange} from '../../../api/people';
import {useDialogs, type MenuItem} from '../../../contexts/DialogContext';
import {useNotice} from '../../../contexts/NoticeContext';

/** Report and Block, for the menu of a person or of one of their stories. */
export function useSafetyOptions(
  {id, name}: Named,
  storyId?: string,
): MenuItem[] {
  const change = usePeopleChange();
  const {confirm, showMenu} = useDialogs();
  const showNotice = useNotice();

  async function report(reason: ReportReason) {
    await change(sendReport, {body: {userId: id, storyId, reason}});
    showNotice('Thank you. We will look into it.');
  }

  const askForReason = () =>
    showMenu({
      title: 'What is wrong?',
      message: `${name} is not told who reported it.`,
      items: REPORT_REASONS.map(reason => ({
        label: REASON_NAMES[reason],
        onPress: () => report(reason),
      })),
    });

  async function askAndBlock() {
    const isSure = await confirm({
      title: `Block ${name}?`,
      message:
        'You will not find each other or see each other’s stories. If you share a circle, that ends too, with its live location and SOS alerts.',
      confirmLabel: 'Block',
      destructive: true,
    });
    if (isSure) {
      await change(blockPerson, {params: {id}});
      showNotice(`${name} is blocked.`);
    }
  }

  return [
    {label: 'Report', icon: 'flag', onPress: askForReason},
    {label: 'Block', icon: 'ban', destructive: true, onPress: askAndBlock},
  ];
}
