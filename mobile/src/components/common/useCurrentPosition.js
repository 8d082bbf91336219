import { useDependencies } from '../../context/DependenciesContext';
import { useOverlays } from '../../context/OverlayContext';

/** Returns a function that gives the phone's position, or explains a denial and gives null. */
export function useCurrentPosition() {
  const { location } = useDependencies();
  const { showPermissionNotice } = useOverlays();
  return async () => {
    if (await location.requestPermission()) return location.getCurrentPosition();
    showPermissionNotice('location');
    return null;
  };
}
