import sumBy from "lodash/sumBy";
import { View } from "react-native";

import { createUseStyles } from "../../styles";
import { avatarColors } from "../../styles/themes";
import { Text } from "./Text";

const MAX_VISIBLE_AVATAR_COUNT = 3;

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0])
    .join("")
    .toUpperCase();
}

function getAvatarColor(name) {
  return avatarColors[
    sumBy([...name], (character) => character.codePointAt(0)) % avatarColors.length
  ];
}

/** A person's initials, on a colour that follows from the name. */
export function Avatar({ name, size = "small" }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[styles.avatar, styles[size], { backgroundColor: getAvatarColor(name) }]}
    >
      <Text
        variant={size === "small" ? "chip" : "rowTitle"}
        color="onBrand"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

export function AvatarGroup({ names }) {
  const styles = useStyles();
  const hiddenCount = names.length - MAX_VISIBLE_AVATAR_COUNT;
  return (
    <View style={styles.group}>
      {names.slice(0, MAX_VISIBLE_AVATAR_COUNT).map((name, index) => (
        <View key={index} style={[styles.ring, index > 0 && styles.overlapping]}>
          <Avatar name={name} />
        </View>
      ))}
      {hiddenCount > 0 && <Text variant="chip" color="textSecondary">{`+${hiddenCount}`}</Text>}
    </View>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes }) => ({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  small: { width: 32, height: 32 },
  large: { width: sizes.touchTarget, height: sizes.touchTarget },
  group: { flexDirection: "row", alignItems: "center" },
  ring: { borderRadius: radii.pill, borderWidth: 2, borderColor: colors.surface },
  overlapping: { marginStart: -8 },
}));
