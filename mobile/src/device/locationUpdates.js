import * as Location from 'expo-location';

import { PALETTES } from '../styles/tokens';

export const POSITION_TASK_NAME = 'sharePosition';
export const POSITION_INTERVAL_MS = 10_000;

/** Started while the app is visible, the updates need only the "while in use" permission. */
export const locationUpdates = {
  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(POSITION_TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: POSITION_INTERVAL_MS,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: PALETTES.light.brand,
      },
    }),
  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(POSITION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(POSITION_TASK_NAME);
    }
  },
};
