import type { ProgressResult } from '../../hangul';
import type { HapticFeedback } from '../../services/haptics';
import { useServices } from '../../services/services';

const STATUS_FEEDBACK: Record<ProgressResult['status'], HapticFeedback> = {
  pending: 'impact',
  passed: 'success',
  failed: 'error',
};

/** Returns the function that plays the haptic feedback of a pen-up. */
export function useStrokeHaptics(): (result: ProgressResult) => void {
  const { haptics } = useServices();
  return ({ status }) => haptics.playFeedback(STATUS_FEEDBACK[status]);
}
