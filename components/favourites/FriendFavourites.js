import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import FavouriteRow from "./FavouriteRow";
import { SPACING } from "../../config/theme";
import useTranslation from "../../hooks/useTranslation";
import useUserName from "../../hooks/useUserName";
import { selectIsFriend } from "../../state/circles/selectors";
import { selectUserFavourites } from "../../state/favourites/selectors";
import Banner from "../common/Banner";
import Card from "../common/Card";
import SectionHeading from "../common/SectionHeading";

export default function FriendFavourites({ userId }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { firstName: name } = useUserName(userId);
  const isFriend = useSelector((state) => selectIsFriend(state, userId));
  const favourites = useSelector((state) => selectUserFavourites(state, userId));

  if (!isFriend) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeading title={t("favourites.title")} />
      {favourites.length === 0 ? (
        <Banner
          tone="accent"
          emoji=":wrapped-gift:"
          message={t("favourites.friendEmpty", { name })}
        />
      ) : (
        <Card hasRows>
          {favourites.map((favourite) => (
            <FavouriteRow
              key={favourite.slot}
              favourite={favourite}
              onPress={() => navigation.navigate("Surprise", { userId, text: favourite.item })}
            />
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
