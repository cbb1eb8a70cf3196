import type { ReactNode } from 'react';

import type { Stores } from './stores';
import { ApiClientContext } from '../api/apiClient';
import { SessionContext } from '../features/account/sessionStore';
import { AnalyticsContext } from '../features/analytics/analyticsStore';
import { BackupContext } from '../features/backup/backupStore';
import { CardRepositoryContext } from '../features/cards/cardHooks';
import { SyllableProgressContext } from '../features/practice/syllableProgressStore';
import { QuotaContext } from '../features/premium/quotaStore';
import { ReviewContext } from '../features/review/reviewStore';
import { SettingsContext } from '../features/settings/settingsStore';
import { TranslationContext } from '../features/translation/translationStore';
import { ServicesContext } from '../services/services';
import { PersistenceContext } from '../storage/persistenceHooks';

export function StoresProvider({
  stores,
  children,
}: {
  stores: Stores;
  children: ReactNode;
}): ReactNode {
  return (
    <ServicesContext value={stores.services}>
      <PersistenceContext value={stores.persistence}>
        <ApiClientContext value={stores.api}>
          <CardRepositoryContext value={stores.cards}>
            <SettingsContext value={stores.settingsStore}>
              <SessionContext value={stores.sessionStore}>
                <AnalyticsContext value={stores.analyticsStore}>
                  <QuotaContext value={stores.quotaStore}>
                    <BackupContext value={stores.backupStore}>
                      <ReviewContext value={stores.reviewStore}>
                        <SyllableProgressContext value={stores.syllableProgressStore}>
                          <TranslationContext value={stores.translationStore}>
                            {children}
                          </TranslationContext>
                        </SyllableProgressContext>
                      </ReviewContext>
                    </BackupContext>
                  </QuotaContext>
                </AnalyticsContext>
              </SessionContext>
            </SettingsContext>
          </CardRepositoryContext>
        </ApiClientContext>
      </PersistenceContext>
    </ServicesContext>
  );
}
