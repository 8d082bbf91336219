// The device adapters against mocks of their libraries, under the iOS and the Android preset.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as Location from 'expo-location';
import { printToFileAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { createRef } from 'react';
import { Linking, Platform } from 'react-native';

import { KeylessMap } from '../../src/components/illustrations/KeylessMap';
import { camera, photoLibrary } from '../../src/device/camera';
import { DatePicker } from '../../src/device/DatePicker';
import { documents } from '../../src/device/documents';
import { fileSystem } from '../../src/device/fileSystem';
import { location } from '../../src/device/location';
import { chooseMapView, NativeMap } from '../../src/device/MapView';
import { network } from '../../src/device/network';
import { secureStore } from '../../src/device/secureStore';
import { system } from '../../src/device/system';
import { PALETTES } from '../../src/styles/tokens';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-camera', () => ({
  CameraView: class extends require('react').Component {
    render = () => null;
  },
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));
jest.mock('../../src/context/ThemeContext', () => ({
  createThemedStyles: () => () => ({}),
  useTheme: () => ({ colors: require('../../src/styles/tokens').PALETTES.light }),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-location', () => ({ Accuracy: {}, getCurrentPositionAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: jest.fn(),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const describeOnIos = Platform.OS === 'ios' ? describe : () => {};
const describeOnAndroid = Platform.OS === 'android' ? describe : () => {};

function mockManipulator() {
  const image = {
    saveAsync: async ({ format }) => ({ uri: `file:///converted.${format}` }),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate = jest.fn(() => context);
  return context;
}

function writeCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

it('converts a camera photo like one from the library', async () => {
  const context = mockManipulator();
  CameraView.prototype.takePictureAsync = async () => ({ uri: 'a.jpg', width: 4000, height: 3000 });
  const previewRef = createRef();
  render(<camera.Preview ref={previewRef} />);

  expect(await previewRef.current.takePhoto()).toMatchObject({ uri: 'file:///converted.jpeg' });
  expect(context.resize).toHaveBeenCalledWith({ width: 2048 });
});

describe('photo library', () => {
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

  it('releases one bitmap before it decodes the next', async () => {
    const context = mockManipulator();
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a.jpg' }, { uri: 'b.jpg' }] });

    await photoLibrary.pickPhotos(5);

    expect(context.release.mock.invocationCallOrder[0]).toBeLessThan(
      ImageManipulator.manipulate.mock.invocationCallOrder[1],
    );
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

// expo-file-system's own JavaScript runs here, over the in-memory native module that it ships.
describe('files', () => {
  it('keeps a stored file after the system has emptied the cache', async () => {
    const source = writeCacheFile('photo.jpg', 'pixels');

    await fileSystem.storeFile(source.uri, 'queue-1/a-0');
    source.delete();

    expect(await new File(fileSystem.getUri('queue-1/a-0')).text()).toBe('pixels');
  });

  it('lists the paths that remain after a deletion', async () => {
    const { uri } = writeCacheFile('draft.jpg', 'pixels');
    await fileSystem.storeFile(uri, 'drafts-1/a');
    await fileSystem.storeFile(uri, 'drafts-1/b');

    fileSystem.deleteFile('drafts-1/a');

    expect(fileSystem.listFiles('drafts-1')).toEqual(['drafts-1/b']);
  });

  it('lists nothing in a directory that does not exist', () => {
    expect(fileSystem.listFiles('queue-2')).toEqual([]);
  });

  it('replaces an earlier PDF of the same name', async () => {
    writeCacheFile('Logbook.pdf', 'earlier');
    printToFileAsync.mockResolvedValue(writeCacheFile('print-1.pdf', 'later'));

    const uri = await documents.printHtmlToPdf('<p></p>', 'Logbook.pdf');

    expect(await new File(uri).text()).toBe('later');
  });

  it('downloads with the bearer header, to a URI that java.net.URI accepts', async () => {
    const download = jest
      .spyOn(File, 'downloadFileAsync')
      .mockImplementation(async (_, file) => file);
    const source = { uri: 'http://api.test/files/a', headers: { Authorization: 'Bearer a' } };

    const uri = await documents.downloadFile(source, '../Año [1] | 50% ^ #2.pdf');

    expect(uri).toBe(`${Paths.cache.uri}.._A%C3%B1o%20_1_%20_%2050%25%20_%20%232.pdf`);
    expect(download.mock.lastCall[2]).toMatchObject({ headers: source.headers });
  });

  it('gives a translatable error when a download fails', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('response has status 404'));

    await expect(documents.downloadFile({}, 'a.pdf')).rejects.toMatchObject({
      code: 'download_failed',
    });
  });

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

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  network.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

it.each(['press', 'poiClick'])("picks the position of the map's %s event", (eventName) => {
  const onPickPosition = jest.fn();
  render(<NativeMap onPickPosition={onPickPosition} />);

  fireEvent(screen.root, eventName, {
    nativeEvent: { coordinate: { latitude: 36.5, longitude: -4.6 } },
  });

  expect(onPickPosition).toHaveBeenCalledWith({ lat: 36.5, lng: -4.6 });
});

it('frames both the property and the crew', () => {
  render(<NativeMap property={{ lat: 36, lng: -5 }} crew={{ lat: 37, lng: -4 }} />);

  expect(screen.root.props.initialRegion).toEqual({
    latitude: 36.5,
    longitude: -4.5,
    latitudeDelta: 1.6,
    longitudeDelta: 1.6,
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
describeOnIos('inline calendar', () => {
  function renderCalendar() {
    const handlers = { onChange: jest.fn(), onSelectionChange: jest.fn() };
    render(<DatePicker value="2024-03-01" theme={{ colors: PALETTES.light }} {...handlers} />);
    return handlers;
  }

  it('reports a selected date without confirming it', () => {
    const { onChange, onSelectionChange } = renderCalendar();
    const picker = screen.UNSAFE_getByType('DateTimePicker');

    fireEvent(picker, 'valueChange', {}, picker.props.value);

    expect(onSelectionChange).toHaveBeenCalledWith('2024-03-01');
    expect(onChange).not.toHaveBeenCalled();
  });

  it('confirms the date that it was opened on', () => {
    const { onChange } = renderCalendar();

    fireEvent.press(screen.getByRole('button', { name: 'common.done' }));

    expect(onChange).toHaveBeenCalledWith('2024-03-01');
  });
});

describeOnAndroid('calendar dialog', () => {
  beforeEach(() => DateTimePickerAndroid.open.mockClear());

  it('confirms the date that it was opened on', () => {
    const onChange = jest.fn();
    render(<DatePicker value="2024-03-01" onChange={onChange} />);
    const [{ value, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;

    onValueChange({}, value);

    expect(onChange).toHaveBeenCalledWith('2024-03-01');
  });

  it('is not reopened by a render with new callbacks', () => {
    render(<DatePicker value="2024-03-01" onChange={jest.fn()} />);

    screen.rerender(<DatePicker value="2024-03-01" onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
