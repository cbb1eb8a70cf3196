import { z } from 'zod';

import { getDefaultPaperId, PAPER_IDS, type PaperId } from './sheets/paper';
import { useStoredValue } from './useStoredValue';
import { useServices } from '../../services/services';

const paperIdSchema = z.enum(PAPER_IDS);
const nextButtonSideSchema = z.enum(['left', 'right']);

export type NextButtonSide = z.infer<typeof nextButtonSideSchema>;

/** Returns the chosen paper, or else that of the phone's region. It is undefined while it loads. */
export function usePaperId(): [PaperId | undefined, (paperId: PaperId) => void] {
  const { system } = useServices();
  const [paperId, savePaperId] = useStoredValue('record', 'paperId', paperIdSchema);
  return [paperId === null ? getDefaultPaperId(system.getRegionCode()) : paperId, savePaperId];
}

/**
 * Returns the side of copy mode's Next button, which is undefined while it loads. The default is
 * the left, because most people hold the pen in the right hand.
 */
export function useNextButtonSide(): [NextButtonSide | undefined, (side: NextButtonSide) => void] {
  const [side, saveSide] = useStoredValue('record', 'nextButtonSide', nextButtonSideSchema);
  return [side === null ? 'left' : side, saveSide];
}
