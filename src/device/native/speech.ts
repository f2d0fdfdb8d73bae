import Voice from '@mhpdev/react-native-speech';
import type {Speech} from '../cues';

/** A phone without a voice still shows and buzzes every cue. */
const staySilent = () => {};

export const speech: Speech = {
  say(sentence) {
    // The cues are English whatever the phone's language is.
    Voice.speak(sentence, {language: 'en-US', ducking: true}).catch(staySilent);
  },
  silence() {
    Voice.stop().catch(staySilent);
  },
};
