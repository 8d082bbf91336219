import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MediaButton, MediaOverlay } from './MediaOverlay';
import { joinParts } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { Photo } from '../common/Photo';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

function ZoomablePhoto({ photo }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(Math.min(Math.max(scale.get() * scaleChange, 1), MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(() => {
      if (scale.get() > 1) return;
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));
  const photoProps = {
    fileKey: photo.fileKey,
    uri: photo.uri,
    contentFit: 'contain',
    style: styles.photo,
  };
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View style={[styles.frame, zoomStyle]}>
        {/* The cached thumbnail shows until the full size arrives, and when offline. */}
        <Photo {...photoProps} />
        <Photo {...photoProps} isFullSize />
      </Animated.View>
    </GestureDetector>
  );
}

export function PhotoViewer({ photos, initialIndex, onClose }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const controls = photos.length > 1 && (
    <>
      <MediaButton
        icon="chevron-back"
        label={t('common.previousPhoto')}
        disabled={index === 0}
        onPress={() => setIndex(index - 1)}
      />
      <AppText variant="row" color="onBrand">{`${index + 1} / ${photos.length}`}</AppText>
      <MediaButton
        icon="chevron-forward"
        label={t('common.nextPhoto')}
        disabled={index === photos.length - 1}
        onPress={() => setIndex(index + 1)}
      />
    </>
  );
  return (
    <MediaOverlay
      title={joinParts(photo.label, photo.detail)}
      controls={controls}
      onClose={onClose}
    >
      <ZoomablePhoto key={index} photo={photo} />
    </MediaOverlay>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  photo: { position: 'absolute', inset: 0, borderRadius: 0, backgroundColor: 'transparent' },
});
