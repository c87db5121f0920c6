// Bundles the chart page, its styles and its font into one HTML string that needs no network.
import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

const CHART_DIRECTORY = new URL('../src/chart/', import.meta.url);
const OUTPUT_DIRECTORY = new URL('generated/', CHART_DIRECTORY);
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:";

async function bundleFile(path) {
  const result = await build({
    entryPoints: [fileURLToPath(new URL(path, CHART_DIRECTORY))],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome90', 'safari15'],
    loader: { '.woff2': 'dataurl' },
  });
  return result.outputFiles[0].text;
}

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Price chart</title>
<style>${await bundleFile('page/styles.css')}</style>
</head>
<body><script>${await bundleFile('page/main.ts')}</script></body>
</html>`;

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(
  new URL('pageHtml.ts', OUTPUT_DIRECTORY),
  `export const PAGE_HTML: string = ${JSON.stringify(html)};\n`,
);
