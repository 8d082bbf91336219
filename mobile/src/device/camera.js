import { Camera, CameraView } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useImperativeHandle, useRef } from 'react';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/** Returns a LocalFile. The source can be HEIC, and far larger than the server needs. */
async function convertToUploadJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The bitmaps are native memory, which would otherwise wait for a garbage collection.
  context.release();
  image.release();
  return { uri: saved.uri, name: 'photo.jpg', mime: 'image/jpeg' };
}

function CameraPreview({ ref, style, isTorchOn, onReady }) {
  const viewRef = useRef(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => convertToUploadJpeg(await viewRef.current.takePictureAsync()),
  }));
  return (
    <CameraView
      ref={viewRef}
      responsiveOrientationWhenOrientationLocked
      style={style}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
    />
  );
}

export const camera = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Preview: CameraPreview,
};

export const photoLibrary = {
  /** The system's picker needs no permission: the app receives only the chosen photos. */
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    const photos = [];
    // One at a time, as a decoded 48-megapixel photo takes about 200 MB.
    for (const asset of (assets ?? []).slice(0, maxCount))
      photos.push(await convertToUploadJpeg(asset));
    return photos;
  },
};
