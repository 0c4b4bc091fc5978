import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { it } from 'node:test';

/**
 * Returns the top-level project paths that the output of `npm run export:native` was built from.
 */
function listSourceRoots(platform: string): string[] {
  const directory = `dist/_expo/static/js/${platform}`;
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${directory}/${sourceMapName}`, 'utf8')) as {
    sources: string[];
  };
  return [...new Set(sources.flatMap((source) => source.match(/^\/([^/]+)/)?.[1] ?? []))].sort();
}

for (const platform of ['ios', 'android']) {
  it(`bundles nothing from dev/ or test/ for ${platform}`, () => {
    assert.deepEqual(listSourceRoots(platform), [
      'assets',
      'index.ts',
      'node_modules',
      'package.json',
      'src',
    ]);
  });
}
