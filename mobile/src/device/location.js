import * as Location from 'expo-location';

import { ApiError } from '../services/apiError';

export const location = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  async getCurrentPosition() {
    const { coords, mocked = false } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
    }).catch((error) => {
      throw new ApiError({ code: 'position_unavailable', detail: error.message });
    });
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked };
  },
};
