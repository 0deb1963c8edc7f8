import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Marker, PROVIDER_GOOGLE} from 'react-native-maps';
import type {PlaceMapProps} from './types';

const SPAN = {latitudeDelta: 0.02, longitudeDelta: 0.02};

/** A picture of the place: touches go to the page that scrolls around it. */
export function GoogleMap({place, dark, label}: PlaceMapProps): ReactElement {
  const coordinate = {latitude: place.lat, longitude: place.lng};
  const theme = dark ? 'dark' : 'light';
  return (
    <View accessible role="img" aria-label={label} style={styles.picture}>
      <MapView
        // Android reads the theme only when it creates the map.
        key={theme}
        provider={PROVIDER_GOOGLE}
        userInterfaceStyle={theme}
        region={{...coordinate, ...SPAN}}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}>
        <Marker coordinate={coordinate} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({picture: {flex: 1, pointerEvents: 'none'}});
