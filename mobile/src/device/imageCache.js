import { Image } from 'expo-image';

export const imageCache = {
  prefetchImage: ({ uri, headers }) => Image.prefetch(uri, { headers, cachePolicy: 'disk' }),
  clearImages: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
};
