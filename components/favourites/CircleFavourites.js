import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import FavouriteIcon from "./FavouriteIcon";
import { MAX_FONT_SCALES, SPACING } from "../../config/theme";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import {
  selectMemberIdsWithFavourites,
  selectUserFavourites,
} from "../../state/favourites/selectors";
import { DAY_MS } from "../../utils/dates";
import Card from "../common/Card";
import IconButton from "../common/IconButton";
import LiveText from "../common/LiveText";
import PillButton from "../common/PillButton";
import SectionHeading from "../common/SectionHeading";
import ThemedText from "../common/ThemedText";
import Touchable from "../common/Touchable";
import UserAvatar from "../common/UserAvatar";

/** Suggests one member to surprise. The first suggestion changes daily. */
export default function CircleFavourites({ circleId }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const memberIds = useSelector((state) => selectMemberIdsWithFavourites(state, circleId));
  const [rotationIndex, setRotationIndex] = useState(() => Math.floor(Date.now() / DAY_MS));
  const userId = memberIds[rotationIndex % memberIds.length];
  const favourites = useSelector((state) => selectUserFavourites(state, userId));
  const { firstName: name } = useUserName(userId);

  if (memberIds.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeading title={t("favourites.suggestion.heading")} />
      <Card>
        <View style={styles.header}>
          <UserAvatar userId={userId} />
          <View style={styles.titles}>
            <LiveText variant="bodyBold">{t("favourites.ownerTitle", { name })}</LiveText>
            <ThemedText variant="caption" color="secondaryText">
              {t("favourites.suggestion.subtitle")}
            </ThemedText>
          </View>
          {memberIds.length > 1 && (
            <IconButton
              icon="shuffle"
              color="accent"
              label={t("favourites.suggestion.next")}
              onPress={() => setRotationIndex(rotationIndex + 1)}
            />
          )}
        </View>
        <View style={styles.slots}>
          {favourites.map(({ slot, item }) => (
            <Touchable
              key={slot}
              aria-label={item}
              onPress={() => navigation.navigate("Surprise", { userId, text: item })}
              style={styles.slot}
            >
              <FavouriteIcon slot={slot} item={item} size={44} />
              <ThemedText
                variant="caption"
                color="secondaryText"
                maxFontSizeMultiplier={MAX_FONT_SCALES.chrome}
              >
                {t(`favourites.slots.${slot}.name`)}
              </ThemedText>
            </Touchable>
          ))}
        </View>
        <PillButton
          isCompact
          icon="gift"
          label={t("surprises.title", { name })}
          onPress={() => navigation.navigate("Surprise", { userId })}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1 },
  slots: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginHorizontal: -SPACING.sm },
  slot: { flexGrow: 1, alignItems: "center", gap: SPACING.xs },
});
