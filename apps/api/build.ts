import { buildSync } from 'esbuild';
import { dependencies } from './package.json';

buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['src/main.ts', 'src/worker.ts'],
  outdir: 'dist',
  bundle: true,
  // Bundling turns constants into variables; this inlines them again, which the solver's inner loops need.
  minifySyntax: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@roundbook/')),
  logLevel: 'warning',
});
