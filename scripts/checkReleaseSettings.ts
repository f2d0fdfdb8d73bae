// Gradle and Xcode run this in the repository's root before a release build.
import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {z} from 'zod';

const file = process.env.ENVFILE || '.env.phone';
const releaseSettings = z.object({SERVER_URL: z.url({protocol: /^https$/})});

const text = existsSync(file) ? readFileSync(file, 'utf8') : '';
if (!releaseSettings.safeParse(parseEnv(text)).success) {
  // Xcode lists a line that starts like this among the build's errors.
  console.error(
    `error: A release build needs the server's address: set SERVER_URL in ${file} to its https:// address.`,
  );
  process.exitCode = 1;
}
