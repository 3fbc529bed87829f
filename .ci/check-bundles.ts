import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|bench|server)\/|\.test\.tsx?$/;
const ENTRY_SOURCE = /^\/?index\.ts$/;

/** Throws when the release bundle for `platform` holds development, test or server code. */
function checkBundle(exportDirectory: string, platform: string): void {
  const directory = path.join(exportDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} holds no Hermes bytecode`);

  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.some((source) => ENTRY_SOURCE.test(source))) {
    throw new Error(`The paths in ${bundlePath}.map are not relative to the project root`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(', ')}`);
  }
  console.log(
    `${platform}: ${sources.length} modules, ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB`,
  );
}

for (const platform of ['ios', 'android']) checkBundle(process.argv[2] ?? 'dist', platform);
