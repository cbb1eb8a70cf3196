import { z } from 'zod';

import type { Persistence } from './persistence';

/** The format version of records, card files and backups. A change to it needs a migration. */
export const SCHEMA_VERSION = 1;

const SCHEMA_VERSION_KEY = 'schemaVersion';

/** Stores SCHEMA_VERSION on first launch, so that a later release can select its migrations. */
export async function initializeSchemaVersion(persistence: Persistence): Promise<void> {
  const storedVersion = await persistence.loadRecord(SCHEMA_VERSION_KEY, z.int());
  if (storedVersion === null) persistence.saveRecord(SCHEMA_VERSION_KEY, SCHEMA_VERSION);
}
