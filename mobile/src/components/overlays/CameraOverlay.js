import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaButton, MediaOverlay } from './MediaOverlay';
import { useDependencies } from '../../context/DependenciesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { RADII } from '../../styles/tokens';
import { Touchable } from '../common/Touchable';
import { useAction } from '../common/useAction';

const SHUTTER_SIZE = 76;

export function CameraOverlay({ hint, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { camera } = useDependencies();
  const previewRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const markReady = useCallback(() => setIsReady(true), []);
  const capture = useAction(async () => onClose(await previewRef.current.takePhoto()), {
    hasHaptic: true,
  });
  return (
    <MediaOverlay
      title={hint}
      onClose={onClose}
      headerAction={
        <MediaButton
          icon={isTorchOn ? 'flash' : 'flash-off'}
          label={t('common.torch')}
          aria-selected={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      controls={
        <Touchable
          aria-label={t('common.shutter')}
          disabled={!isReady || capture.isLoading}
          style={styles.shutter}
          onPress={capture.onPress}
        />
      }
    >
      <camera.Preview
        ref={previewRef}
        style={styles.preview}
        isTorchOn={isTorchOn}
        onReady={markReady}
      />
    </MediaOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { flex: 1 },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 6,
    borderColor: colors.brand,
    backgroundColor: colors.onBrand,
  },
}));
