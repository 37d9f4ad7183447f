import { View } from "react-native";

import { createUseStyles, useTheme } from "../../styles";
import { Icon, Text, Touchable } from "../common";

const CAPTION_WIDTH = 104;

function getTranslation({ x, y }) {
  return { transform: [{ translateX: x }, { translateY: y }] };
}

/** A pin or cluster of PlainMap, at `offset` from the centre of its parent. */
export function MapMarker({ offset, name, tone, icon, label, isCluster, isSelected, onPress }) {
  const styles = useStyles();
  const { solid } = useTheme().tones[tone];
  return (
    <Touchable
      accessibilityLabel={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.target, getTranslation(offset)]}
    >
      {(isCluster || isSelected) && <View style={[styles.halo, { backgroundColor: solid }]} />}
      <View style={[styles.pin, { backgroundColor: solid }]}>
        {label ? (
          <Text variant="chip" color="onBrand" allowFontScaling={false}>
            {label}
          </Text>
        ) : (
          <Icon name={icon} size="small" color="onBrand" />
        )}
      </View>
      {!isCluster && (
        <View style={styles.caption}>
          <Text variant="chip" color="textPrimary" align="center" numberOfLines={1}>
            {name}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function UserMarker({ offset, name }) {
  const styles = useStyles();
  return <View role="img" aria-label={name} style={[styles.user, getTranslation(offset)]} />;
}

const useStyles = createUseStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  target: {
    position: "absolute",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  halo: { position: "absolute", width: 54, height: 54, borderRadius: radii.pill, opacity: 0.25 },
  pin: {
    minWidth: 36,
    height: 36,
    paddingHorizontal: spacing.xxs,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.onBrand,
    boxShadow: shadows.overlay,
  },
  caption: {
    position: "absolute",
    top: sizes.touchTarget,
    width: CAPTION_WIDTH,
    pointerEvents: "none",
  },
  user: {
    position: "absolute",
    width: 20,
    height: 20,
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: colors.onBrand,
    backgroundColor: colors.annotation,
    boxShadow: shadows.overlay,
    pointerEvents: "none",
  },
}));
