// Builds each release bundle as Gradle and Xcode do, and checks what is in it.
// Arguments name the bundles to build; with none, all are built.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {bundleProblems, type Bundle} from './bundleProblems';
import {watchAutolinking} from './watchLibraries';

const OUTPUT = 'build/bundles';

const BUNDLES: Bundle[] = [
  {name: 'android', platform: 'android', entry: 'index.js'},
  {name: 'ios', platform: 'ios', entry: 'index.js'},
  {
    name: 'watch',
    platform: 'android',
    entry: 'index.watch.js',
    without: watchAutolinking().phoneOnly.map(name => `node_modules/${name}/`),
  },
];

const HERMES_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMES = join(
  'node_modules/hermes-compiler/hermesc',
  HERMES_BY_HOST[process.platform] ?? 'linux64-bin/hermesc',
);

function run(program: string, ...args: string[]) {
  execFileSync(program, args, {stdio: ['ignore', 'ignore', 'inherit']});
}

function check(bundle: Bundle): string[] {
  const script = join(OUTPUT, `${bundle.name}.js`);
  const sourceMap = `${script}.map`;
  const bytecode = join(OUTPUT, `${bundle.name}.hbc`);

  run(
    process.execPath,
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${bundle.platform}`,
    `--entry-file=${bundle.entry}`,
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${join(OUTPUT, bundle.name)}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
  );
  run(HERMES, '-emit-binary', '-O', '-w', '-out', bytecode, script);

  const {sources} = JSON.parse(readFileSync(sourceMap, 'utf8'));
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(
    `${bundle.name}: ${sources.length} modules, ${megabytes} MB of bytecode`,
  );
  return bundleProblems(bundle, sources, process.cwd());
}

function bundleNamed(name: string): Bundle {
  const bundle = BUNDLES.find(each => each.name === name);
  if (!bundle) {
    console.error(`Choose from ${BUNDLES.map(each => each.name).join(', ')}.`);
    process.exit(1);
  }
  return bundle;
}

const names = process.argv.slice(2);
const chosen = names.length > 0 ? names.map(bundleNamed) : BUNDLES;

mkdirSync(OUTPUT, {recursive: true});
for (const problem of chosen.flatMap(check)) {
  console.error(problem);
  process.exitCode = 1;
}
