import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrintJob } from './usePrintJob';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Notice } from '../../../components/Notice';
import type { PrintDocument } from '../../../services/printing';

interface Props {
  /** The buttons are disabled without it. */
  createDocument?(): Promise<PrintDocument>;
}

export function PrintActions({ createDocument }: Props): ReactNode {
  const { t } = useTranslation('worksheet');
  const { runningAction, failedAction, runAction } = usePrintJob();

  return (
    <>
      {failedAction && <Notice tone="error" message={t(`print.failures.${failedAction}`)} />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Share}
          label={t('print.sharePdf')}
          disabled={!createDocument}
          isBusy={runningAction === 'share'}
          onPress={() => createDocument && runAction('share', createDocument)}
        />
        <Button
          icon={Printer}
          label={t('print.print')}
          disabled={!createDocument}
          isBusy={runningAction === 'print'}
          onPress={() => createDocument && runAction('print', createDocument)}
        />
      </ButtonRow>
    </>
  );
}
