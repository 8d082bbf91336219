import * as Haptics from 'expo-haptics';
import { useLocales } from 'expo-localization';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

export const system = {
  /** The languages in order of preference: the account's, if any, then the phone's. */
  useLanguages: (accountLanguage) => [
    accountLanguage,
    ...useLocales().map(({ languageCode }) => languageCode),
  ],
  openSettings: () => Linking.openSettings(),
  callPhoneNumber: (phoneNumber) => Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
  /** Opens the phone's own maps app on a property. */
  openInMaps({ address, lat, lng }) {
    const query = encodeURIComponent(lat === null ? address : `${lat},${lng}`);
    return Linking.openURL(Platform.OS === 'ios' ? `maps:?q=${query}` : `geo:0,0?q=${query}`);
  },
  /** Shows `url` in the in-app browser, and resolves when it closes or reaches `returnUrl`. */
  openBrowserSession: (url, returnUrl) => openAuthSessionAsync(url, returnUrl),
  playSuccessHaptic: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playErrorHaptic: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
