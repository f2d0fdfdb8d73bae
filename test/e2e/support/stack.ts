// A process of its own: the dev server on a throw-away database, and the app.
import {once} from 'node:events';
import {serveBuiltApp} from '../../../dev/builtApp';
import {createThrowAwayDatabase} from '../../../dev/server/databases';
import {startDevServer} from '../../../dev/server/devServer';

async function main() {
  const testsEnded = once(process, 'disconnect');
  // Ctrl-C ends the tests, and this process then clears up after them.
  process.on('SIGINT', () => {});
  const database = await createThrowAwayDatabase();
  try {
    const server = await startDevServer({
      DATABASE_URL: database.url,
      PORT: '0',
      LOG_LEVEL: 'error',
    });
    const web = await serveBuiltApp(server.url);
    process.send(web.url);
    await testsEnded;
    await web.close();
    await server.close();
  } finally {
    await database.drop();
  }
  process.exit();
}

main();
