import {createServer} from 'vite';
import {portSetting, readEnvironment} from '../server/environment';
import {closeOnSignal} from '../server/serve';
import {exitOnStartupError, StartupError} from '../server/StartupError';
import {ensureDevDatabase} from './server/databases';
import {startDevServer} from './server/devServer';
import {viteConfig} from './viteConfig';

async function main() {
  const ports = {PORT: portSetting(4000), WEB_PORT: portSetting(5173)};
  const {PORT, WEB_PORT} = readEnvironment(ports, process.env);

  const server = await startDevServer({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: await ensureDevDatabase(),
    PORT: String(PORT),
  });
  const web = await createServer(viteConfig(server.url, WEB_PORT));
  await web.listen().catch(() => {
    throw new StartupError(
      `Port ${WEB_PORT} is taken, so stop the program that uses it or set WEB_PORT.`,
    );
  });
  closeOnSignal(() => Promise.all([web.close(), server.close()]));

  console.log(`\nOpen Stridekin at ${web.resolvedUrls?.local[0]}`);
  console.log(`The API is at ${server.url}\n`);
}

main().catch(exitOnStartupError);
