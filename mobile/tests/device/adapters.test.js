// The device adapters against mocks of their libraries, under the iOS and the Android preset.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform } from 'react-native';

import { KeylessMap } from '../../src/components/illustrations/KeylessMap';
import { photoLibrary } from '../../src/device/camera';
import { DatePicker } from '../../src/device/DatePicker';
import { documents } from '../../src/device/documents';
import { fileSystem } from '../../src/device/fileSystem';
import { location } from '../../src/device/location';
import { chooseMapView, NativeMap } from '../../src/device/MapView';
import { secureStore } from '../../src/device/secureStore';
import { system } from '../../src/device/system';
import { PALETTES } from '../../src/styles/tokens';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-camera', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-location', () => ({ Accuracy: {}, getCurrentPositionAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));
jest.mock('react-native-maps', () => ({}));

describe('photo library', () => {
  function mockManipulator() {
    const image = { saveAsync: async ({ format }) => ({ uri: `file:///converted.${format}` }) };
    const context = { resize: jest.fn(), renderAsync: async () => image };
    ImageManipulator.manipulate = () => context;
    return context;
  }

  it('converts a HEIC photo to JPEG', async () => {
    mockManipulator();
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'a.heic', width: 800, height: 600 }],
    });

    expect(await photoLibrary.pickPhotos(5)).toMatchObject([
      { uri: 'file:///converted.jpeg', mime: 'image/jpeg' },
    ]);
  });

  it('scales the longer edge down to 2048 px', async () => {
    const context = mockManipulator();
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'a.jpg', width: 3000, height: 4000 }],
    });

    await photoLibrary.pickPhotos(5);

    expect(context.resize).toHaveBeenCalledWith({ height: 2048 });
  });

  it('returns no photos when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoLibrary.pickPhotos(5)).toEqual([]);
  });
});

describe('location', () => {
  it('reads a position with no accuracy and no mocked field', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 36.5, longitude: -4.6, accuracy: null },
    });

    expect(await location.getCurrentPosition()).toEqual({
      lat: 36.5,
      lng: -4.6,
      accuracyM: null,
      mocked: false,
    });
  });

  it('gives a translatable error when location services are off', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('services are disabled'));

    await expect(location.getCurrentPosition()).rejects.toMatchObject({
      code: 'position_unavailable',
    });
  });
});

describe('files', () => {
  it("builds the form part that React Native's FormData streams", async () => {
    const file = { uri: 'file:///a', name: 'a.pdf', mime: 'application/pdf' };

    expect(await fileSystem.createFormPart(file)).toEqual({
      uri: 'file:///a',
      name: 'a.pdf',
      type: 'application/pdf',
    });
  });

  it('gives a picked document of unknown type a generic one', async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///a', name: 'a.bin', size: 3 }] });

    expect(await documents.pickDocument()).toMatchObject({ mime: 'application/octet-stream' });
  });
});

it('stores secrets so that a background task can read them', async () => {
  await secureStore.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

it('uses the keyless map only on Android without a key', () => {
  expect(chooseMapView()).toBe(Platform.select({ ios: NativeMap, android: KeylessMap }));
});

it("opens the platform's own maps app", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();

  await system.openInMaps({ address: 'Calle Larga 3', lat: null, lng: null });

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({ ios: 'maps:?q=Calle%20Larga%203', android: 'geo:0,0?q=Calle%20Larga%203' }),
  );
});

// jest.config.js runs these tests in America/Los_Angeles.
it('returns the calendar date that the picker was opened on', () => {
  const onChange = jest.fn();
  render(<DatePicker value="2024-03-01" theme={{ colors: PALETTES.light }} onChange={onChange} />);

  fireEvent(screen.root, 'valueChange', {}, screen.root.props.value);

  expect(onChange).toHaveBeenCalledWith('2024-03-01');
});
