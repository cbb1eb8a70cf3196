/** Exports the production app, and fails on development code in a release or an oversized bundle. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '../apps/mobile');
const API_DIRECTORY = path.join(__dirname, '../apps/api');
const EXPORT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'] as const;

const APP_ENTRY_PATH = 'apps/mobile/index.ts';
const APP_DEV_PATTERN = /apps\/mobile\/(dev|test)\//;
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BUNDLE_SIZE_MB = 6;

function exportApp(): void {
  const cacheDirectory = mkdtempSync(path.join(tmpdir(), 'ttobak-export-'));
  process.on('exit', () => rmSync(cacheDirectory, { recursive: true }));
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', '--source-maps', ...platformArguments], {
    cwd: APP_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      // Metro caches modules with the address inlined, so this export must not share its cache.
      TMPDIR: cacheDirectory,
    },
  });
}

function assertNoDevCode(buildName: string, devPaths: string[]): void {
  if (devPaths.length > 0) {
    throw new Error(`${buildName} contains development code:\n${devPaths.join('\n')}`);
  }
}

function checkAppBundle(platform: (typeof PLATFORMS)[number]): void {
  const metadata = JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(EXPORT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  // Without this check, a change in the format of source paths would make every bundle pass.
  if (!sources.some((source) => source.endsWith(APP_ENTRY_PATH))) {
    throw new Error(`The ${platform} source map does not list ${APP_ENTRY_PATH}`);
  }
  assertNoDevCode(
    `The ${platform} bundle`,
    sources.filter((source) => APP_DEV_PATTERN.test(source)),
  );
  const sizeMb = statSync(bundlePath).size / BYTES_PER_MEGABYTE;
  if (sizeMb > MAX_BUNDLE_SIZE_MB) {
    throw new Error(
      `The ${platform} bundle is too large: sizeMb=${sizeMb} limit=${MAX_BUNDLE_SIZE_MB}`,
    );
  }
  console.log(
    `${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode, ${sources.length} modules, none from dev/`,
  );
}

function listGoPackages(...listArguments: string[]): string[] {
  const output = execFileSync('go', ['list', ...listArguments], {
    cwd: API_DIRECTORY,
    encoding: 'utf8',
  });
  return output.trim().split('\n');
}

function checkServerBinary(): void {
  const devPackages = listGoPackages('./dev/...');
  const linkedPackages = listGoPackages('-deps', './cmd/api');
  assertNoDevCode(
    'The server binary',
    linkedPackages.filter((name) => devPackages.includes(name)),
  );
  console.log(`server: ${linkedPackages.length} packages, none from dev/`);
}

exportApp();
PLATFORMS.forEach(checkAppBundle);
checkServerBinary();
