// Bundles the server, its operator scripts and its child processes into dist/.

import { build } from 'esbuild';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import manifest from './package.json' with { type: 'json' };

const MIGRATIONS_PATH = 'db/migrations';
const sourceDirectory = path.join(import.meta.dirname, 'src');
const outputDirectory = path.join(import.meta.dirname, 'dist');

await rm(outputDirectory, { recursive: true, force: true });
await build({
  absWorkingDir: sourceDirectory,
  entryPoints: ['server.ts', 'scripts/*.ts', '**/*Process.ts'],
  // config/paths.ts relies on every bundle being directly in dist/.
  entryNames: '[name]',
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20.19',
  // Workspace packages are TypeScript source, so they are bundled.
  external: Object.keys({
    ...manifest.dependencies,
    ...manifest.optionalDependencies,
  }).filter(name => !name.startsWith('@highbeam/')),
  logLevel: 'info',
});
await cp(
  path.join(sourceDirectory, MIGRATIONS_PATH),
  path.join(outputDirectory, MIGRATIONS_PATH),
  { recursive: true }
);
