// Reads the output of `npm run build`.

import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';

const MAX_ANDROID_PAYLOAD_BYTES = 5_800_000;

function readOutputJson(path) {
  return JSON.parse(fs.readFileSync(`dist/${path}`, 'utf8'));
}

const { fileMetadata } = readOutputJson('metadata.json');

test('the Android payload is at most 5.8 MB', (context) => {
  const { bundle, assets } = fileMetadata.android;
  const paths = new Set([bundle, ...assets.map(({ path }) => path)]);

  const byteCount = [...paths].reduce((total, path) => total + fs.statSync(`dist/${path}`).size, 0);

  context.diagnostic(`Android payload: ${byteCount} bytes`);
  assert.ok(byteCount <= MAX_ANDROID_PAYLOAD_BYTES);
});

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle contains only shipped directories`, () => {
    const { sources } = readOutputJson(`${fileMetadata[platform].bundle}.map`);

    const directories = new Set(
      sources.flatMap((source) => /^\/([^/]+)\//.exec(source)?.[1] ?? []),
    );

    assert.deepEqual([...directories].sort(), [
      'app',
      'assets',
      'components',
      'constants',
      'context',
      'database',
      'domain',
      'hooks',
      'node_modules',
      'services',
    ]);
  });
}
