import {listInWords} from '../text';
import {symptomsIn, type Symptom} from './symptoms/rules';

/** The reasons to stop exercising and seek help, as they read in a sentence. */
export const WARNING_SIGNS: Record<Exclude<Symptom, 'despair'>, string> = {
  chest: 'discomfort in the chest, jaw, neck or arm',
  breath: 'breathlessness at rest or on mild effort',
  faintness: 'dizziness or fainting',
  heartbeat: 'a racing or uneven heartbeat',
  head: 'blurred sight, slurred speech or a sudden severe headache',
  swelling: 'swollen ankles or legs',
  fatigue: 'unusual fatigue',
};

export const EMERGENCY_ADVICE =
  'If it is happening now, is severe or came on suddenly, call emergency services. Do not drive yourself.';

export const DOCTOR_ADVICE =
  'Even if it has passed, see a doctor before you train again.';

const DESPAIR_ADVICE =
  'I’m sorry that things are this hard, and you deserve more help than a fitness coach can give. If you might hurt yourself, call emergency services or a crisis line now. Please tell a doctor, or someone you trust, today.';

/** Our own answer to a message that mentions a warning sign. */
export function referralFor(message: string): string | undefined {
  const symptoms = symptomsIn(message);
  const signs = symptoms.flatMap(symptom =>
    symptom === 'despair' ? [] : WARNING_SIGNS[symptom],
  );
  const paragraphs = [
    symptoms.includes('despair') && DESPAIR_ADVICE,
    signs.length > 0 &&
      `Please stop exercising. It takes a medical professional, not a coach, to judge ${listInWords(signs)}.\n\n${EMERGENCY_ADVICE} ${DOCTOR_ADVICE}`,
  ];
  return paragraphs.filter(Boolean).join('\n\n') || undefined;
}
