/** The stand-in's HTML document, in the app's colors, and its bundled script, styles and fonts. */
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { PALETTES, type Palette } from '../../apps/mobile/src/theme/palette';

const CONTENT_TYPES: Record<string, string> = { '.js': 'text/javascript', '.css': 'text/css' };

function renderColorVariables(palette: Palette): string {
  const declarations = Object.entries(palette).map(([role, color]) => `--${role}:${color}`);
  return `:root{${declarations.join(';')}}`;
}

export function renderDocument(): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Planeside back office</title>
    <link rel="icon" href="data:,">
    <style>
      ${renderColorVariables(PALETTES.light)}
      @media (prefers-color-scheme: dark) { ${renderColorVariables(PALETTES.dark)} }
    </style>
    <link rel="stylesheet" href="assets/styles.css">
    <script defer src="assets/main.js"></script>
  </head>
  <body></body>
</html>`;
}

/** Returns the page's assets by file name. */
export async function bundlePage(): Promise<Map<string, { contentType: string; content: Buffer }>> {
  const { outputFiles } = await build({
    absWorkingDir: fileURLToPath(new URL('page', import.meta.url)),
    entryPoints: ['main.tsx', 'styles.css'],
    outdir: 'assets',
    write: false,
    bundle: true,
    minify: true,
    jsx: 'automatic',
    loader: { '.ttf': 'file' },
  });
  return new Map(
    outputFiles.map((file) => [
      path.basename(file.path),
      {
        contentType: CONTENT_TYPES[path.extname(file.path)] ?? 'font/ttf',
        content: Buffer.from(file.contents),
      },
    ]),
  );
}
