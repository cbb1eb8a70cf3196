import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';

/** The content of a phone's storage. Every file in it is UTF-8 text. */
export type StorageSnapshot = Record<'records' | 'secureRecords' | 'files', Record<string, string>>;

export function captureStorage(services: FakeServices): StorageSnapshot {
  const files = [...services.fileStorage.files].map(([path, bytes]) => [
    path,
    new TextDecoder().decode(bytes),
  ]);
  return {
    records: Object.fromEntries(services.keyValueStorage.items),
    secureRecords: Object.fromEntries(services.secureStorage.items),
    files: Object.fromEntries(files),
  };
}

/** Returns new services whose storage holds snapshot. */
export async function restoreStorage({ records, secureRecords, files }: StorageSnapshot) {
  const services = createFakeServices();
  for (const entry of Object.entries(records)) await services.keyValueStorage.setItem(...entry);
  for (const entry of Object.entries(secureRecords)) await services.secureStorage.setItem(...entry);
  for (const entry of Object.entries(files)) await services.fileStorage.writeText(...entry);
  return services;
}
