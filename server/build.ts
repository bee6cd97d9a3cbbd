import { readdir, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import corePackage from '../core/package.json';
import serverPackage from './package.json';

const commandFiles = (await readdir('src/commands')).filter(file => !file.endsWith('.test.ts'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', ...commandFiles.map(file => `src/commands/${file}`)],
  // Flat output keeps the relative URLs of src/paths.ts valid in dist/.
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  sourcemap: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys({ ...corePackage.dependencies, ...serverPackage.dependencies }).filter(
    name => name !== corePackage.name,
  ),
});
