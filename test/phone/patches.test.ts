import {readdirSync, readFileSync} from 'node:fs';

test.each(readdirSync('patches'))('%s is for the installed version', patch => {
  const parts = patch.replace('.patch', '').split('+');
  const patchedVersion = parts.pop();
  const installed = JSON.parse(
    readFileSync(`node_modules/${parts.join('/')}/package.json`, 'utf8'),
  );
  expect(installed.version).toBe(patchedVersion);
});
