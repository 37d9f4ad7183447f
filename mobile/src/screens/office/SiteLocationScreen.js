import { Accuracy } from "expo-location";
import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { updateSite, updateSystem } from "../../actions/sites";
import { Button, IconButton, Screen, showToast } from "../../components/common";
import { TextField, useDiscardGuard } from "../../components/forms";
import { MapCard } from "../../components/map/MapCard";
import { formatCoordinates, parseCoordinates } from "../../domain/coordinateText";
import { hasCoordinates } from "../../domain/geography";
import { useAction } from "../../hooks/useAction";
import { useUserLocation } from "../../hooks/useUserLocation";
import { usePlacement } from "../../queries/mapPlaces";

function savePosition(store, { row, isSystem, values }) {
  return isSystem
    ? updateSystem(store, { system: row, values })
    : updateSite(store, { site: row, values });
}

function PositionEditor({ navigation, row, isSystem, fallbackLocation }) {
  const { t } = useTranslation();
  const { location: userLocation, requestLocation } = useUserLocation();
  const [initialText] = useState(hasCoordinates(row) ? formatCoordinates(row) : "");
  const [text, setText] = useState(initialText);
  const [center, setCenter] = useState(parseCoordinates(initialText) ?? fallbackLocation);
  const [error, setError] = useState();
  const [isLocating, setIsLocating] = useState(false);
  const save = useAction(savePosition);
  const isSavedRef = useRef(false);
  useDiscardGuard(text !== initialText, isSavedRef);
  const pins = useMemo(() => {
    const position = parseCoordinates(text);
    const pin = { ...position, id: row.id, title: row.name, icon: "location", tone: "brand" };
    return position ? [pin] : [];
  }, [text, row]);

  function changeText(newText) {
    setText(newText);
    setError(undefined);
  }

  function changeTextAndCenter(newText) {
    changeText(newText);
    setCenter(parseCoordinates(newText) ?? center);
  }

  async function placeAtUserLocation() {
    setIsLocating(true);
    const location = await requestLocation({ accuracy: Accuracy.High });
    setIsLocating(false);
    if (location) changeTextAndCenter(formatCoordinates(location));
  }

  async function saveAndLeave() {
    const values = text.trim() ? parseCoordinates(text) : { lat: null, lng: null };
    if (!values) {
      setError(t("map.position.invalid"));
      return;
    }
    const { isSaved } = await save.run({ row, isSystem, values });
    if (isSaved) {
      showToast(t("common.saved"), "success");
      isSavedRef.current = true;
      navigation.goBack();
    }
  }

  const clearButton = Boolean(text) && (
    <IconButton
      icon="close-circle"
      variant="plain"
      label={t("map.position.remove")}
      onPress={() => changeText("")}
    />
  );
  return (
    <Screen
      layout="fixed"
      title={t("map.position.title")}
      subtitle={row.name}
      footer={
        <Button
          isFlexible
          icon="checkmark"
          label={t("common.save")}
          isLoading={save.isPending}
          onPress={saveAndLeave}
        />
      }
    >
      <TextField
        label={t("map.position.coordinates")}
        hint={t("map.position.hint")}
        placeholder={t("map.position.placeholder")}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={text}
        error={error}
        trailing={clearButton}
        onChange={changeTextAndCenter}
      />
      <MapCard
        pins={pins}
        selectedPinId={row.id}
        userLocation={userLocation}
        center={center}
        onMapPress={(location) => changeText(formatCoordinates(location))}
      >
        <Button
          size="compact"
          variant="tinted"
          icon="locate"
          label={t("map.position.useCurrent")}
          isLoading={isLocating}
          onPress={placeAtUserLocation}
        />
      </MapCard>
    </Screen>
  );
}

/** Places the site `siteId` or the system `systemId` on the map. */
export function SiteLocationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const placementQuery = usePlacement(route.params);
  if (!placementQuery.data) {
    return <Screen title={t("map.position.title")} query={placementQuery} />;
  }
  return (
    <PositionEditor
      navigation={navigation}
      isSystem={Boolean(route.params.systemId)}
      {...placementQuery.data}
    />
  );
}
