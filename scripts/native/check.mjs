// All that can be checked of the Kotlin and Swift without a platform SDK. Its tools go into .cache/.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

const MODULE = 'modules/system-alarm';
const CORE = `${MODULE}/android/src/main/java/expo/modules/systemalarm/core`;
const KOTLIN = path.resolve('.cache/native-tools');
const PARSER = path.resolve('.cache/swift-parser');
const JAR = path.resolve('.cache/system-alarm-core.jar');
const KOTLIN_LIB = path.join(KOTLIN, 'libexec/kotlin/lib');
const TEST_LIB = path.join(KOTLIN_LIB, 'kotlin-test.jar');
const CLASSPATH = [JAR, TEST_LIB, path.join(KOTLIN_LIB, 'kotlin-stdlib.jar')].join(path.delimiter);
const JAVA = path.join(KOTLIN, 'bin/java');

function run(title, [command, ...args], env = {}) {
  console.log(`\n== ${title}`);
  const { status, error } = spawnSync(command, args, { stdio: 'inherit', env: { ...process.env, ...env } });
  if (status === 0) return;
  console.error(`Failed: ${title}. ${error?.message ?? ''}`);
  process.exit(1);
}

if (spawnSync('micromamba', ['--version']).error) {
  console.error(
    'The native checks need micromamba on the PATH, to fetch Kotlin and ktlint from conda-forge.\n' +
      'Install it (https://mamba.readthedocs.io) and run this again. `npm test` does not need it.',
  );
  process.exit(1);
}

mkdirSync('.cache', { recursive: true });
if (!existsSync(TEST_LIB) || !existsSync(path.join(KOTLIN, 'bin/ktlint'))) {
  const packages = ['kotlin=2', 'ktlint=1.8'];
  run('Install Kotlin', ['micromamba', 'create', '-y', '-q', '-p', KOTLIN, '-c', 'conda-forge', ...packages]);
}
if (!existsSync(path.join(PARSER, 'node_modules/tree-sitter-swift'))) {
  const packages = ['tree-sitter@0.22.4', 'tree-sitter-swift@0.7.1'];
  run('Install the Swift parser', ['npm', 'install', '--prefix', PARSER, '--ignore-scripts', ...packages]);
}

const tool = (...command) => ['micromamba', 'run', '-p', KOTLIN, ...command];
const sources = [CORE, `${MODULE}/android/jvm-test`];

run('Parse the Swift', [process.execPath, 'scripts/native/parse-swift.mjs', PARSER, MODULE]);
run('Lint the Kotlin', tool('ktlint', '--relative', `${MODULE}/**/*.kt`, `!${MODULE}/android/build/**`));
run('Compile the Kotlin core', tool('kotlinc', '-Werror', '-cp', TEST_LIB, '-d', JAR, ...sources));
run('Test the Kotlin core', [
  JAVA,
  '-cp',
  CLASSPATH,
  'expo.modules.systemalarm.core.TestsKt',
  'fixtures/next-ring.jsonl',
]);
run('Run the contract on the Kotlin core', ['npx', 'jest', '--config', 'scripts/native/jest.config.js'], {
  KOTLIN_BRIDGE: JSON.stringify([JAVA, '-cp', CLASSPATH, 'expo.modules.systemalarm.core.BridgeKt']),
});
