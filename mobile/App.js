import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';

import { AppProviders } from './src/navigation/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';

const FONT_SOURCES = { Nunito_600SemiBold, Nunito_800ExtraBold, Nunito_900Black, ...Ionicons.font };

SplashScreen.preventAutoHideAsync();

export default function App({ dependencies }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders dependencies={dependencies} onCrash={SplashScreen.hide}>
      <RootNavigator onReady={SplashScreen.hide} />
    </AppProviders>
  );
}
