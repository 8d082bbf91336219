import { useMemo, useState } from 'react';

import { CameraOverlay } from './CameraOverlay';
import { ConfirmationSheet } from './ConfirmationSheet';
import { PermissionSheet } from './PermissionSheet';
import { PhotoViewer } from './PhotoViewer';
import { Toast } from './Toast';
import { useDependencies } from '../../context/DependenciesContext';
import { OverlayContext } from '../../context/OverlayContext';
import { PortalHost } from '../common/Portal';

export function OverlayProvider({ children }) {
  const { camera, system } = useDependencies();
  const [overlay, setOverlay] = useState(null);
  const [toast, setToast] = useState(null);

  const overlays = useMemo(() => {
    /** Resolves to the value that `Overlay` passes to its `onClose`. */
    function showOverlay(Overlay, props) {
      return new Promise((resolve) => {
        function closeOverlay(result) {
          setOverlay(null);
          resolve(result);
        }
        setOverlay(<Overlay {...props} onClose={closeOverlay} />);
      });
    }
    const showPermissionNotice = (permission) => showOverlay(PermissionSheet, { permission });

    return {
      askConfirmation: async (props) => (await showOverlay(ConfirmationSheet, props)) === true,
      showPhotos: (photos, initialIndex = 0) => showOverlay(PhotoViewer, { photos, initialIndex }),
      showPermissionNotice,
      async capturePhoto(props) {
        if (await camera.requestPermission())
          return (await showOverlay(CameraOverlay, props)) ?? null;
        await showPermissionNotice('camera');
        return null;
      },
      showToast: (message) => setToast({ message }),
      showError(error) {
        setToast({ error });
        system.playErrorHaptic();
      },
    };
  }, [camera, system]);

  return (
    <OverlayContext value={overlays}>
      <PortalHost>
        {children}
        {overlay}
      </PortalHost>
      {toast && <Toast toast={toast} setToast={setToast} />}
    </OverlayContext>
  );
}
