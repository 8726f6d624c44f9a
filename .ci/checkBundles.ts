// Fails if a production bundle in dist/ holds development code or exceeds MAX_BYTECODE_BYTES.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 12_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|src\/testing)\/|^\/?src\/.*\.test\.tsx?$/;

function checkBundle(platform: string): void {
  const directory = path.join('dist/_expo/static/js', platform);
  const bundlePath = path.join(
    directory,
    String(readdirSync(directory).find((name) => name.endsWith('.hbc'))),
  );
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${size} bytes of bytecode from ${sources.length} modules`);

  if (!sources.some((source) => /^\/?src\/createApp\.tsx$/.test(source))) {
    throw new Error(`${bundlePath}.map does not list sources relative to the repository root`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes`);
  }
}

['ios', 'android'].forEach(checkBundle);
