import * as Location from 'expo-location';

export const location = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  async getCurrentPosition() {
    const { coords, mocked = false } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
    });
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked };
  },
};
