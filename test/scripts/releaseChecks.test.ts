import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {bundleProblems} from '../../scripts/bundleProblems';

describe('a release bundle', () => {
  const ios = {name: 'ios', platform: 'ios', entry: 'index.js'};
  const shipped = ['/app/index.js', '/app/node_modules/a/dev/b.js'];

  test("may hold a library's own dev folder", () => {
    expect(bundleProblems(ios, shipped, '/app')).toEqual([]);
  });

  test.each(['dev/a.ts', 'test/a.ts', 'server/a.ts', 'node_modules/maps/a.js'])(
    'may not hold %s',
    file => {
      const bundle = {...ios, without: ['node_modules/maps/']};
      expect(
        bundleProblems(bundle, [...shipped, `/app/${file}`], '/app'),
      ).toEqual([`The ios release bundle holds ${file}.`]);
    },
  );

  test('fails when its source map cannot be placed', () => {
    expect(bundleProblems(ios, shipped, '/elsewhere')).toHaveLength(1);
  });
});

describe('a release build', () => {
  function checkSettings(text) {
    const folder = mkdtempSync(join(tmpdir(), 'stridekin-'));
    const ENVFILE = join(folder, '.env.phone');
    if (text !== null) {
      writeFileSync(ENVFILE, text);
    }
    const result = spawnSync(
      process.execPath,
      ['--import', 'tsx', 'scripts/checkReleaseSettings.ts'],
      {env: {...process.env, ENVFILE}, encoding: 'utf8'},
    );
    rmSync(folder, {recursive: true});
    return result;
  }

  test.each([null, 'SERVER_URL=http://localhost:4000'])(
    'stops when the settings are %j',
    text => {
      const {status, stderr} = checkSettings(text);
      expect(status).toBe(1);
      expect(stderr).toMatch(
        "A release build needs the server's address: set SERVER_URL",
      );
    },
  );

  test('goes on with an https address', () => {
    expect(
      checkSettings('# Ours\nSERVER_URL="https://run.example"\n').status,
    ).toBe(0);
  });
});
