import { useNavigation } from '@react-navigation/native';

import { useApiForm } from './useApiForm';
import { useDiscardGuard } from './useDiscardGuard';
import { useDependencies } from '../../context/DependenciesContext';
import { useOverlays } from '../../context/OverlayContext';

/**
 * `useApiForm` for a screen that closes once it has saved, with `successMessage` if given, and that
 * asks before it discards changes.
 */
export function useSaveForm({ onSubmit, successMessage, ...formOptions }) {
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const { system } = useDependencies();
  const form = useApiForm({
    ...formOptions,
    async onSubmit(values) {
      await onSubmit(values);
      if (successMessage) showToast(successMessage);
      system.playSuccessHaptic();
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  return form;
}
