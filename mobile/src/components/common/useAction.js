import { useRef, useState } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { useOverlays } from '../../context/OverlayContext';

/**
 * Turns an async function into a Button's `onPress` and `isLoading`. It cannot run twice at once,
 * and shows its own error. `confirmation` (see `askConfirmation`) is asked first.
 * `successMessage` and `hasHaptic` confirm that it went through.
 */
export function useAction(performAction, { confirmation, successMessage, hasHaptic } = {}) {
  const { askConfirmation, showError, showToast } = useOverlays();
  const { system } = useDependencies();
  const [isLoading, setIsLoading] = useState(false);
  const isRunningRef = useRef(false);

  async function handlePress(...actionArguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      if (confirmation && !(await askConfirmation(confirmation))) return;
      setIsLoading(true);
      await performAction(...actionArguments);
      if (successMessage) showToast(successMessage);
      if (successMessage || hasHaptic) system.playSuccessHaptic();
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsLoading(false);
    }
  }

  return { onPress: handlePress, isLoading };
}
