/** Bundles the server and the domain package into `dist/main.js`. Other dependencies stay external. */
import { build } from 'esbuild';
import manifest from './package.json';

await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@planeside/domain'),
  logLevel: 'info',
});
