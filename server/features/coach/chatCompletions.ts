import {LONGEST_ANSWER_S} from '@stridekin/core/api/coach';
import {SECOND_MS, type Clock} from '@stridekin/core/clock';
import {answerSchemaFor, readAnswer} from '@stridekin/core/coach/answer';
import {
  promptFor,
  REPLY_TOKENS,
  type Consultation,
} from '@stridekin/core/coach/prompt';
import {z} from 'zod';
import {readEnvironment, type Environment} from '../../environment';
import type {CoachModel} from './CoachModel';

const variables = {
  COACH_URL: z
    .url({protocol: /^https?$/})
    .regex(/^[^@]*$/)
    .optional()
    .describe(
      "your model server's address without a password, such as http://127.0.0.1:8080/v1",
    ),
  COACH_MODEL: z.string().optional(),
  COACH_API_KEY: z
    .string()
    .regex(/^[ -~]+$/)
    .optional()
    .describe("your model server's key, on one line"),
  COACH_TIMEOUT_S: z.coerce
    .number()
    .min(1)
    .max(LONGEST_ANSWER_S)
    .default(45)
    .describe(`a number of seconds from 1 to ${LONGEST_ANSWER_S}`),
};

const CUT_SHORT = ['length', 'content_filter', 'abort', 'error'];

// Reasoning comes in fields beside `content`, which are never read.
const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({content: z.string().nullish()}),
});
const completionSchema = z.object({
  choices: z.tuple([choiceSchema], z.unknown()),
});

function requestFor(consultation: Consultation, model: string | undefined) {
  const schema = answerSchemaFor(consultation.brief);
  return {
    model,
    messages: promptFor(consultation),
    max_tokens: REPLY_TOKENS,
    temperature: 0.4,
    stream: false,
    response_format: {
      type: 'json_schema',
      json_schema: {name: 'coach_answer', strict: true, schema},
    },
  };
}

async function answerIn(response: Response) {
  if (!response.ok) {
    // Its body may quote the prompt, which must stay out of the log.
    await response.body?.cancel();
    throw new Error(`The model server answered ${response.status}.`);
  }
  const [choice] = completionSchema.parse(await response.json()).choices;
  if (CUT_SHORT.includes(choice.finish_reason ?? '')) {
    throw new Error(`The reply was cut short: ${choice.finish_reason}.`);
  }
  const answer = readAnswer(choice.message.content ?? '');
  if (!answer) {
    throw new Error('The reply was empty or broken.');
  }
  return answer;
}

/** The model behind COACH_URL: llama.cpp, Ollama, vLLM or the like. */
export function configuredCoach(
  environment: Environment,
  clock: Clock,
): CoachModel | undefined {
  const {COACH_URL, COACH_MODEL, COACH_API_KEY, COACH_TIMEOUT_S} =
    readEnvironment(variables, environment);
  if (!COACH_URL) {
    return undefined;
  }
  const url = `${COACH_URL.replace(/\/+$/, '')}/chat/completions`;
  const headers = {
    'content-type': 'application/json',
    ...(COACH_API_KEY && {authorization: `Bearer ${COACH_API_KEY}`}),
  };
  return {
    async answer(consultation) {
      const deadline = new AbortController();
      const cancelDeadline = clock.after(COACH_TIMEOUT_S * SECOND_MS, () =>
        deadline.abort(new Error(`No reply within ${COACH_TIMEOUT_S} s.`)),
      );
      try {
        const response = await fetch(url, {
          method: 'POST',
          headers,
          body: JSON.stringify(requestFor(consultation, COACH_MODEL)),
          redirect: 'error',
          signal: deadline.signal,
        });
        return await answerIn(response);
      } finally {
        cancelDeadline();
      }
    },
  };
}
