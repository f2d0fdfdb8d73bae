import type {EmptyStateProps} from '../../../components/EmptyState';
import {Discs, type DiscProps} from './Discs';
import {Face} from './Face';
import {FaceText} from './FaceText';

interface PromptProps {
  title: string;
  message: string;
  choices: DiscProps[];
  onBack?(): void;
}

/** The watch's dialog: a question that takes the whole face. */
export function Prompt({title, message, choices, onBack}: PromptProps) {
  const back: DiscProps[] = onBack
    ? [{label: 'Back', icon: 'arrow-left', disc: 'white', onPress: onBack}]
    : [];
  return (
    <Face onBack={onBack}>
      <FaceText kind="title">{title}</FaceText>
      <FaceText>{message}</FaceText>
      <Discs choices={[...back, ...choices]} />
    </Face>
  );
}

export function Apology({message, action}: EmptyStateProps) {
  return (
    <Prompt
      title="That went wrong"
      message={message}
      choices={action ? [{...action, icon: 'redo'}] : []}
    />
  );
}
