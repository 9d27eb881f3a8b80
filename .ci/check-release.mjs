// Fails if the iOS bundle or the built server was made from any file of dev/, test/ or bench/,
// or if the bundle holds a native module twice.
import assert from 'node:assert/strict';
import console from 'node:console';
import { readdirSync, readFileSync } from 'node:fs';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

const ios = readdirSync('mobile/dist', { recursive: true })
  .filter((path) => path.endsWith('.js.map'))
  .flatMap((path) => readJson(`mobile/dist/${path}`).sources);
const server = Object.keys(readJson('server/dist/meta.json').inputs);

// Two copies of a native module each try to register its views.
const nativeCopies = new Set(
  ios.flatMap((path) => /^.*node_modules\/(?:expo|react-native)[^/]*(?=\/)/.exec(path) ?? []),
);
const nativeNames = [...nativeCopies].map((path) => path.split('/').at(-1));
assert.deepEqual(nativeNames, [...new Set(nativeNames)]);

for (const [name, sources, realPart] of [
  ['The iOS bundle', ios, 'src/platform/store.ts'],
  ['The server', server, 'src/apple/revoker.ts'],
]) {
  const ours = sources.filter((path) => !/node_modules\/(?!@daily-play)/.test(path));
  assert.ok(
    ours.some((path) => path.endsWith(realPart)),
    `${name} lacks ${realPart}.`,
  );
  assert.deepEqual(
    ours.filter((path) => /(^|\/)(dev|test|bench)\/|\.test\./.test(path)),
    [],
  );
  console.log(`${name} is made of ${ours.length} of our files, and holds no stand-in.`);
}
