import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);

/**
 * Returns the functions that show something above the current screen:
 * - `askConfirmation({title, message, confirmLabel, cancelLabel?, isDestructive?})` gives a boolean.
 * - `capturePhoto({hint})` gives a LocalFile from the in-app camera, or null.
 * - `showPhotos(photos, index)` opens `{fileKey or uri, label}` photos full screen.
 * - `showPermissionNotice(permission)` explains a denied 'camera' or 'location'.
 * - `showToast(message)` and `showError(error)`.
 */
export function useOverlays() {
  return useContext(OverlayContext);
}
