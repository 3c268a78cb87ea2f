// Exports the Android and iOS bundles, and checks that every route is in them. An export that has picked
// the wrong routes folder still succeeds, with no screen in it.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';

const OUTPUT = '.cache/phone-bundles';
const SCREEN_TEXTS = ['No alarms yet', 'Give up for today', 'Good morning'];

// Hermes's compiler ships no build for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`npx expo export --platform android --platform ios --output-dir ${OUTPUT} ${bytecode}`, {
  stdio: ['ignore', 'ignore', 'inherit'],
});

const routes = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => `./${file.split(sep).join('/')}`);
const { fileMetadata } = JSON.parse(readFileSync(join(OUTPUT, 'metadata.json'), 'utf8'));
const megabytes = (paths) =>
  (paths.reduce((bytes, path) => bytes + statSync(join(OUTPUT, path)).size, 0) / 1e6).toFixed(2);

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = fileMetadata[platform];
  const code = readFileSync(join(OUTPUT, bundle));
  const missing = [...routes, ...SCREEN_TEXTS].filter((text) => !code.includes(text));
  if (missing.length > 0) throw new Error(`The ${platform} bundle lacks: ${missing.join(', ')}`);
  const sizeOf = (type) => megabytes(assets.filter(({ ext }) => ext === type).map(({ path }) => path));
  console.log(
    `${platform}: all ${routes.length} routes; ${megabytes([bundle])} MB of code, ` +
      `${sizeOf('wav')} MB of sounds, ${sizeOf('ttf')} MB of fonts`,
  );
}
