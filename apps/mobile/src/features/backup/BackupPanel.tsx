import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBackupStore } from './backupStore';
import { type BackupSummary, getBackupSummary } from './backupSummary';
import { RefusalNotices } from './RefusalNotices';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { Mascot, type MascotPose } from '../../components/pixel/Mascot';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing, type Tone } from '../../theme';

interface Appearance {
  tone: Tone;
  icon: LucideIcon;
  pose: MascotPose;
  canRetry?: boolean;
}

const APPEARANCES: Record<BackupSummary, Appearance> = {
  syncing: { tone: 'info', icon: RefreshCw, pose: 'flying' },
  empty: { tone: 'success', icon: Cloud, pose: 'standing' },
  complete: { tone: 'success', icon: CloudCheck, pose: 'cheering' },
  offline: { tone: 'neutral', icon: CloudOff, pose: 'sleeping' },
  incomplete: { tone: 'warning', icon: CloudAlert, pose: 'puzzled', canRetry: true },
  unavailable: { tone: 'warning', icon: CloudAlert, pose: 'puzzled', canRetry: true },
  storageFull: { tone: 'error', icon: CloudAlert, pose: 'puzzled', canRetry: true },
};

export function BackupPanel(): ReactNode {
  const { t } = useTranslation(['backup', 'common']);
  const backup = useBackupStore((state) => state);
  const { backedUpCount, pendingCount, progress, syncCardsNow } = backup;
  const summary = getBackupSummary(backup);
  const { tone, icon, pose, canRetry } = APPEARANCES[summary];
  const { completedCount, totalCount } = progress ?? {
    completedCount: backedUpCount,
    totalCount: backedUpCount + pendingCount,
  };
  const progressLabel = t(progress ? 'syncedCount' : 'backedUpCount', {
    completed: completedCount,
    count: totalCount,
  });

  // An edit does not update the counts, so they are stale until the next sync.
  useEffect(() => void syncCardsNow(), [syncCardsNow]);

  return (
    <Panel>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {t('title')}
        </AppText>
        <Badge tone={tone} icon={icon} label={t(`states.${summary}.label`)} />
      </View>
      <View style={styles.status}>
        <Mascot pose={pose} width={65} />
        <AppText variant="caption" maxFontSizeMultiplier={1.5} style={styles.message}>
          {t(`states.${summary}.message`)}
        </AppText>
      </View>
      {totalCount > 0 && (
        <View style={styles.progress}>
          <ProgressBar completedCount={completedCount} totalCount={totalCount} label={t('title')} />
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
            {progressLabel}
          </AppText>
        </View>
      )}
      <RefusalNotices refusals={backup.refusals} />
      {canRetry && (
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={t('common:retry')}
          isBusy={backup.isSyncing}
          onPress={syncCardsNow}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
  progress: { gap: spacing.sm },
});
