import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../../context/OverlayContext';
import { ApiError } from '../../../services/apiError';

/** Returns a function that opens the camera for a phase, and rejects if no photo is taken. */
export function usePhasePhoto() {
  const { t } = useTranslation();
  const { capturePhoto } = useOverlays();
  return async (phase) => {
    const photo = await capturePhoto({ hint: t(`crew.cameraHints.${phase}`) });
    if (photo) return photo;
    throw new ApiError({ code: `${phase}_photo_required`, detail: `no photo for phase=${phase}` });
  };
}
