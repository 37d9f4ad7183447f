import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import once from "lodash/once";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { PlainMap } from "../components/map/PlainMap";
import { MapboxMap } from "./MapboxMap";

/** Mapbox crashes on Android without an access token, so without one it is never mounted. */
export function createMapAdapter(accessToken) {
  if (!accessToken) return { MapView: PlainMap };

  const configureMapbox = once(async () => {
    // On Android, setTelemetryEnabled creates a map view, which needs the token.
    await setAccessToken(accessToken);
    setTelemetryEnabled(false);
  });

  /** Mapbox draws no layer until its style has loaded, so PlainMap covers it until then. */
  function MapView(props) {
    const [isConfigured, setIsConfigured] = useState(false);
    const [isStyleLoaded, setIsStyleLoaded] = useState(false);
    useEffect(() => {
      configureMapbox().then(() => setIsConfigured(true));
    }, []);
    return (
      <View style={styles.map}>
        {isConfigured && <MapboxMap {...props} onStyleLoad={() => setIsStyleLoaded(true)} />}
        {!isStyleLoaded && <PlainMap {...props} />}
      </View>
    );
  }

  return { MapView };
}

const styles = StyleSheet.create({ map: { flex: 1 } });
