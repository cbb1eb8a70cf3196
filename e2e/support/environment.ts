import { execSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'output');

export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8100);
export const API_PORT = PREVIEW_PORT + 1;

export const EXTERNAL_PREVIEW_URL = process.env.E2E_PREVIEW_URL;
export const PREVIEW_URL = EXTERNAL_PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;
export const API_URL = `http://localhost:${API_PORT}`;

/** Returns the address of this run's database, on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = `/ttobak_e2e_${PREVIEW_PORT}`;
  return url.href;
}

export function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || true', { encoding: 'utf8' }).trim();
  if (!chromiumPath) throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromiumPath;
}
