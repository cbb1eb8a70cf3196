import { type ReactNode, useCallback, useState } from 'react';

import { Dialog, type DialogOptions } from './Dialog';
import { createRequiredContext } from '../services/context';

/** Opens a dialog and resolves to true if the user confirms it. */
type RequestConfirmation = (options: DialogOptions) => Promise<boolean>;

interface OpenDialog {
  options: DialogOptions;
  resolve(isConfirmed: boolean): void;
}

const [DialogContext, useConfirmation] =
  createRequiredContext<RequestConfirmation>('DialogContext');

export { useConfirmation };

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (options) => new Promise((resolve) => setDialog({ options, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    dialog?.resolve(isConfirmed);
    setDialog(null);
  }

  return (
    <DialogContext value={requestConfirmation}>
      {children}
      {dialog && <Dialog {...dialog.options} onResult={closeDialog} />}
    </DialogContext>
  );
}
