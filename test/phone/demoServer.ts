// A process of its own: the dev server and its accounts, on a throw-away database.
import {once} from 'node:events';
import {createThrowAwayDatabase} from '../../dev/server/databases';
import {startDevServer} from '../../dev/server/devServer';

async function main() {
  const testsEnded = once(process, 'disconnect');
  const database = await createThrowAwayDatabase();
  const settings = {DATABASE_URL: database.url, PORT: '0', LOG_LEVEL: 'error'};
  try {
    const server = await startDevServer(settings);
    process.send(server.url);
    await testsEnded;
    await server.close();
  } finally {
    await database.drop();
  }
  process.exit();
}

main();
