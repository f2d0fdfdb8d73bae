import {useAthlete, useChangeSettings} from '../../../contexts/AthleteContext';
import {useDialogs} from '../../../contexts/DialogContext';

const RULES = {
  title: 'Community rules',
  message: [
    'Be kind: no bullying, hate, nudity, violence or spam.',
    'Post only photos that are yours to share, and keep other people’s details private.',
    'We remove stories that break these rules.',
  ].join('\n\n'),
};

export function useCommunityRules() {
  const {communityRulesAccepted} = useAthlete();
  const changeSettings = useChangeSettings();
  const {confirm, showMenu} = useDialogs();
  return {
    show: () => showMenu({...RULES, items: [], cancelLabel: 'Close'}),

    /** Asks once for each account. */
    async areAccepted(): Promise<boolean> {
      if (communityRulesAccepted) {
        return true;
      }
      const agrees = await confirm({...RULES, confirmLabel: 'Agree and post'});
      if (agrees) {
        await changeSettings({communityRulesAccepted: true});
      }
      return agrees;
    },
  };
}
