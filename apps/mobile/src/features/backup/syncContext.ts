import type { BackupApi } from './backupApi';
import type { SyncRecords } from './syncRecords';
import type { Language } from '../../locales/languages';
import type { Services } from '../../services/services';
import type { Persistence } from '../../storage/persistence';
import type { CardRepository } from '../cards/cardRepository';

/** The dependencies of one sync, for one account. */
export interface SyncContext {
  ownerId: string;
  /** The language of the title that marks a conflict copy. */
  language: Language;
  services: Pick<Services, 'fileStorage' | 'system'>;
  persistence: Persistence;
  cards: CardRepository;
  records: SyncRecords;
  backupApi: BackupApi;
}
