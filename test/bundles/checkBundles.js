const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../dist');

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

for (const platform of ['ios', 'android']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);

  assert.match(bundle, /\.hbc$/);
  assert.ok(sources.includes('/App.tsx'), `The ${platform} source map does not list /App.tsx`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|node_modules\/react-native-web)\//.test(source)),
    [],
  );
  console.log(`The ${platform} Hermes bundle has no code from dev/ or test/`);
}
