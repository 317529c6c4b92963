import { useSelector } from "react-redux";

import Card from "../components/common/Card";
import FirstSyncGate from "../components/common/FirstSyncGate";
import Icon from "../components/common/Icon";
import ListRow from "../components/common/ListRow";
import OrbitIllustration from "../components/common/OrbitIllustration";
import PendingSyncIcon from "../components/common/PendingSyncIcon";
import Screen from "../components/common/Screen";
import ThemedText from "../components/common/ThemedText";
import FavouriteIcon from "../components/favourites/FavouriteIcon";
import FavouriteRow from "../components/favourites/FavouriteRow";
import { FAVOURITE_SLOT_EMOJIS, FAVOURITE_SLOT_NAMES } from "../config/favourites";
import useTranslation from "../hooks/useTranslation";
import { selectUserFavourites } from "../state/favourites/selectors";
import { selectUserId } from "../state/session";

export default function FavouriteListScreen({ navigation }) {
  const { t } = useTranslation();
  const favourites = useSelector((state) => selectUserFavourites(state, selectUserId(state)));

  function renderSlot(slot) {
    const favourite = favourites.find((candidate) => candidate.slot === slot);
    const openEditor = () => navigation.navigate("FavouriteEditor", { slot });

    return favourite ? (
      <FavouriteRow
        key={slot}
        favourite={favourite}
        trailing={favourite.pendingSync && <PendingSyncIcon />}
        onPress={openEditor}
      />
    ) : (
      <ListRow
        key={slot}
        leading={<FavouriteIcon slot={slot} size={48} />}
        title={t(`favourites.slots.${slot}.name`)}
        subtitle={t("favourites.emptySlot")}
        trailing={<Icon name="add-circle" size={26} color="accent" />}
        onPress={openEditor}
      />
    );
  }

  return (
    <Screen section="profile" title={t("favourites.title")} isRefreshable>
      <FirstSyncGate>
        <OrbitIllustration
          emoji=":sparkling-heart:"
          satellites={FAVOURITE_SLOT_EMOJIS}
          size={170}
        />
        <ThemedText color="secondaryText" align="center">
          {t("favourites.introduction")}
        </ThemedText>
        <Card hasRows>{FAVOURITE_SLOT_NAMES.map(renderSlot)}</Card>
      </FirstSyncGate>
    </Screen>
  );
}
