import { useState } from 'react';

import type { PrintDocument } from '../../../services/printing';
import { useServices } from '../../../services/services';
import { useTrackEvent } from '../../analytics/analyticsStore';

type PrintAction = 'print' | 'share';

interface PrintJob {
  runningAction: PrintAction | undefined;
  failedAction: PrintAction | undefined;
  runAction(action: PrintAction, createDocument: () => Promise<PrintDocument>): Promise<void>;
}

/** Sends a document to the print dialog, or to the share sheet as a PDF. */
export function usePrintJob(): PrintJob {
  const { printing, sharing } = useServices();
  const trackEvent = useTrackEvent();
  const [runningAction, setRunningAction] = useState<PrintAction>();
  const [failedAction, setFailedAction] = useState<PrintAction>();

  return {
    runningAction,
    failedAction,
    async runAction(action, createDocument) {
      if (runningAction !== undefined) return;
      setRunningAction(action);
      setFailedAction(undefined);
      try {
        const document = await createDocument();
        if (action === 'print') await printing.printDocument(document);
        else await sharing.shareFile(await printing.createPdf(document), 'application/pdf');
        trackEvent('sheet_printed');
      } catch {
        setFailedAction(action);
      } finally {
        setRunningAction(undefined);
      }
    },
  };
}
