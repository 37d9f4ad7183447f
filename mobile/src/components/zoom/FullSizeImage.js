import { Image } from "expo-image";
import { StyleSheet } from "react-native";

/** Fills its parent with a local image at its full resolution, so that it is sharp when zoomed. */
export function FullSizeImage({ uri }) {
  return (
    <Image
      source={{ uri }}
      contentFit="contain"
      allowDownscaling={false}
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
