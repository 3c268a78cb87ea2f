import { transformSync } from '@babel/core';
import { type BuildOptions, buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const FOLDERS: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx-bin', win32: 'win64-bin' };
const HERMES = join(
  require.resolve('hermes-engine-cli/package.json'),
  '..',
  FOLDERS[process.platform] ?? 'linux64-bin',
  'hermes',
);

/** One script with all that `entry` imports. This Hermes has no classes or block scope, so Babel lowers them. */
export function bundleForHermes(entry: string, options: BuildOptions = {}): string {
  const { outputFiles } = buildSync({
    entryPoints: [entry],
    bundle: true,
    format: 'iife',
    target: 'es2020',
    banner: { js: 'var console = { log: print, warn: print, error: print };' },
    ...options,
    write: false,
  });
  return transformSync(outputFiles[0]!.text, {
    configFile: false,
    babelrc: false,
    compact: true,
    plugins: ['@babel/plugin-transform-classes', '@babel/plugin-transform-block-scoping'],
  })!.code!;
}

/** Compiles a bundle to bytecode, as a release build does. Each call of the result runs it in a fresh process. */
export function compileForHermes(bundle: string): () => string {
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  process.once('exit', () => rmSync(folder, { recursive: true }));
  const [source, bytecode] = [join(folder, 'bundle.js'), join(folder, 'bundle.hbc')];
  writeFileSync(source, bundle);
  execFileSync(HERMES, ['-O', '-w', '-emit-binary', '-out', bytecode, source]);
  return () => execFileSync(HERMES, [bytecode], { encoding: 'utf8', maxBuffer: 2 ** 28 });
}

/** Runs a bundle once, and gives what it logged. */
export const runOnHermes = (bundle: string): string => compileForHermes(bundle)();
