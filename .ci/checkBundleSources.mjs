// Fails if a production bundle in dist/ contains a module from dev/ or test/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

for (const platform of ['ios', 'android']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${directory}/${sourceMapName}`, 'utf8'));
  const forbiddenSources = sources.filter((source) => /^\/(dev|test)\//.test(source));

  assert(sources.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx`);
  assert.deepEqual(forbiddenSources, []);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
