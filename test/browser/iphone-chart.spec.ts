import { transformFileAsync } from '@babel/core';
import { expect, test } from '@playwright/test';
import { build } from 'esbuild';

const PAGE = `
  import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
  import { createRoot } from 'react-dom/client';

  const series = [0, 4, 5].map((total, index) => ({ month: '2027-0' + (index + 1), total }));
  LoadSkiaWeb()
    .then(() => import('./mobile/src/features/stages/chart.tsx'))
    .then(({ Chart }) => createRoot(document.body).render(<Chart series={series} color="#1F6B5C" height={96} />));`;

/** What Expo's Babel preset does to animated code. */
const worklets = {
  name: 'worklets',
  setup: ({ onLoad }) =>
    onLoad({ filter: /react-native-(graph|reanimated)\/lib\/.*\.js$/ }, async ({ path }) => ({
      contents: (
        await transformFileAsync(path, {
          plugins: ['react-native-worklets/plugin'],
          parserOpts: { plugins: ['jsx'] },
        })
      ).code,
      loader: 'jsx',
    })),
};

/** Runs in the page: in which third of a picture, from the top, its left and right ends first have something dark. */
async function endsOfLine(png) {
  const picture = await createImageBitmap(new Blob([Uint8Array.from(png)]));
  const { width, height } = picture;
  const canvas = new OffscreenCanvas(width, height).getContext('2d');
  canvas.drawImage(picture, 0, 0);
  return [10, width - 10].map((x) => {
    const y = canvas.getImageData(x, 0, 1, height).data.findIndex((value) => value < 100) / 4;
    return Math.floor((3 * y) / height);
  });
}

// The app's web build has a chart of its own, so the iPhone's is run here alone, on Skia's build for browsers.
test("the iPhone's chart draws a line that rises from bottom left to top right", async ({ page }) => {
  const { outputFiles } = await build({
    stdin: { contents: PAGE, loader: 'tsx', resolveDir: '.' },
    bundle: true,
    plugins: [worklets],
    write: false,
    jsx: 'automatic',
    loader: { '.js': 'jsx' },
    alias: { 'react-native': 'react-native-web' },
    external: ['fs', 'path', 'react-native-web/Libraries/*'],
    resolveExtensions: ['.web.js', '.js', '.json'],
    define: { global: 'window', __DEV__: 'false', 'process.env': '{}' },
  });
  await page.route('http://localhost/', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<body>' }),
  );
  await page.route('**/canvaskit.wasm', (route) =>
    route.fulfill({ path: 'node_modules/canvaskit-wasm/bin/full/canvaskit.wasm' }),
  );
  await page.goto('http://localhost/');
  await page.addScriptTag({ content: outputFiles[0].text });

  await expect
    .poll(async () => page.evaluate(endsOfLine, [...(await page.locator('canvas').screenshot())]))
    .toEqual([2, 0]);
});
