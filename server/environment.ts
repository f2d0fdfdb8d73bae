import {z} from 'zod';
import {StartupError} from './StartupError';

export type Environment = Record<string, string | undefined>;

export const portSetting = (fallback: number) =>
  z.coerce
    .number()
    .int()
    .min(0)
    .max(65535)
    .default(fallback)
    .describe(`a port number, such as ${fallback}`);

/** Each variable's description ends the sentence "Set NAME to …". */
export function readEnvironment<Shape extends Record<string, z.ZodType>>(
  shape: Shape,
  environment: Environment,
) {
  const given = Object.keys(shape).map(name => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const result = z.object(shape).safeParse(Object.fromEntries(given));
  if (!result.success) {
    const name = String(result.error.issues[0]?.path[0]);
    throw new StartupError(`Set ${name} to ${shape[name]?.description}.`);
  }
  return result.data;
}
