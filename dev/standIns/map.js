import { PlainMap } from "../../mobile/src/components/map/PlainMap";

/** What a phone shows without a Mapbox token. */
export const map = { MapView: PlainMap };
