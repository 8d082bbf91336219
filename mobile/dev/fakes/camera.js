import { useEffect, useImperativeHandle } from 'react';
import { Image } from 'react-native';

import samplePhotos from './samplePhotos.json';

/** `sampleName` is 'before', 'during' or 'after'. */
export function createSamplePhoto(sampleName = 'before') {
  return { uri: samplePhotos[sampleName], name: 'photo.jpg', mime: 'image/jpeg' };
}

/** It shows and takes the drawn sample that `sampleName` names. */
export function createFakeCamera() {
  const camera = {
    isPermitted: true,
    sampleName: 'before',
    requestPermission: async () => camera.isPermitted,
    Preview: function FakeCameraPreview({ ref, style, onReady }) {
      const photo = createSamplePhoto(camera.sampleName);
      useImperativeHandle(ref, () => ({ takePhoto: async () => photo }));
      useEffect(() => onReady(), [onReady]);
      return <Image source={{ uri: photo.uri }} style={style} />;
    },
  };
  return camera;
}

export function createFakePhotoLibrary() {
  return {
    selection: [createSamplePhoto()],
    async pickPhotos(maxCount) {
      return this.selection.slice(0, maxCount);
    },
  };
}
