import Constants from 'expo-constants';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import NativeMapView, { Circle, Marker } from 'react-native-maps';

import { KeylessMap } from '../components/illustrations/KeylessMap';
import { useTheme } from '../context/ThemeContext';
import { CHECK_IN_RADIUS_METERS } from '../utils/geography';

const COSTA_DEL_SOL = { latitude: 36.55, longitude: -4.7, latitudeDelta: 1, longitudeDelta: 1.4 };
const MIN_SPAN_DEGREES = 0.005;
const SPAN_MARGIN_FACTOR = 1.6;

function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function calculateRegion(first, second = first) {
  const getSpan = (a, b) => Math.max(Math.abs(a - b) * SPAN_MARGIN_FACTOR, MIN_SPAN_DEGREES);
  return {
    latitude: (first.lat + second.lat) / 2,
    longitude: (first.lng + second.lng) / 2,
    latitudeDelta: getSpan(first.lat, second.lat),
    longitudeDelta: getSpan(first.lng, second.lng),
  };
}

/** `property` and `crew` are `{lat, lng}` or undefined. `onPickPosition` makes it interactive. */
export function NativeMap({ property, crew, onPickPosition, style }) {
  const { colors, scheme } = useTheme();
  const mapRef = useRef(null);
  const anchor = property ?? crew;
  const region = anchor ? calculateRegion(anchor, crew ?? anchor) : COSTA_DEL_SOL;
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const isInteractive = Boolean(onPickPosition);

  useEffect(() => {
    mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [latitude, longitude, latitudeDelta, longitudeDelta]);

  function pickPosition({ nativeEvent: { coordinate } }) {
    onPickPosition?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={style}
      initialRegion={region}
      userInterfaceStyle={scheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={pickPosition}
      // Google Maps reports a press on a labelled place through this event alone.
      onPoiClick={pickPosition}
    >
      {property && (
        <>
          <Circle
            center={toCoordinate(property)}
            radius={CHECK_IN_RADIUS_METERS}
            strokeColor={colors.brand}
            fillColor={`${colors.brand}22`}
          />
          <Marker coordinate={toCoordinate(property)} pinColor={colors.brand} />
        </>
      )}
      {crew && <Marker coordinate={toCoordinate(crew)} pinColor={colors.highlight} />}
    </NativeMapView>
  );
}
NativeMap.canPickPosition = true;

/** react-native-maps crashes on Android without a Google key. */
export function chooseMapView() {
  const hasMap = Platform.OS === 'ios' || Constants.expoConfig.extra?.hasAndroidMapKey;
  return hasMap ? NativeMap : KeylessMap;
}
