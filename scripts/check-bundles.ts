import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/(dev|test|desktop)\//;

/** The modules in the bundle that `npm run build:phone` wrote, relative to the project root. */
function readBundledSources(platform: string): string[] {
  const directory = path.join('dist/phone/_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!sourceMapName) throw new Error(`No source map in ${directory}`);
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(path.join(directory, sourceMapName), 'utf8'),
  );
  return sourceMap.sources;
}

for (const platform of PLATFORMS) {
  const sources = readBundledSources(platform);
  if (!sources.includes('/index.ts')) throw new Error(`The ${platform} source map lacks /index.ts`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or desktop/`);
}
