import {Prompt} from './Prompt';

export const DISCARD = {label: 'Discard', icon: 'trash', disc: 'red'} as const;

interface DiscardPromptProps {
  loss: string;
  onDiscard(): unknown;
  onBack(): void;
}

export function DiscardPrompt({loss, onDiscard, onBack}: DiscardPromptProps) {
  return (
    <Prompt
      title="Discard it?"
      message={`${loss} will be lost for good.`}
      choices={[{...DISCARD, onPress: onDiscard}]}
      onBack={onBack}
    />
  );
}
