import type {Story} from '@stridekin/core/api/stories';
import {saveStoryDeletion} from '../../../api/storyWrites';
import {useAthlete} from '../../../contexts/AthleteContext';
import {useDialogs, type MenuItem} from '../../../contexts/DialogContext';
import {useSession} from '../../../contexts/SessionContext';
import {OptionsButton} from '../../../components/OptionsButton';
import {useSafetyOptions} from '../people/useSafetyOptions';

export function StoryMenu({story: {id, userId, authorName}}: {story: Story}) {
  const {outbox} = useSession();
  const {confirm} = useDialogs();
  const isOwn = useAthlete().id === userId;
  const safetyOptions = useSafetyOptions({id: userId, name: authorName}, id);

  async function askAndDelete() {
    const isSure = await confirm({
      title: 'Delete this story?',
      message: 'Its photo and likes go with it.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isSure) {
      await saveStoryDeletion(outbox, id);
    }
  }

  const deletion: MenuItem = {
    label: 'Delete story',
    icon: 'trash',
    destructive: true,
    onPress: askAndDelete,
  };

  return isOwn ? (
    <OptionsButton title="Your story" items={[deletion]} />
  ) : (
    <OptionsButton title={`${authorName}’s story`} items={safetyOptions} />
  );
}
