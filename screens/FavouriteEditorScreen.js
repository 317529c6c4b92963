import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import Banner from "../components/common/Banner";
import DiscardGuard from "../components/common/DiscardGuard";
import ErrorBanner from "../components/common/ErrorBanner";
import IconButton from "../components/common/IconButton";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import SectionHeading from "../components/common/SectionHeading";
import TextField from "../components/common/TextField";
import FavouriteIcon from "../components/favourites/FavouriteIcon";
import StorePicker from "../components/stores/StorePicker";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import useTranslation from "../hooks/useTranslation";
import { removeFavourite, setFavourite } from "../state/favourites/mutations";
import { selectUserFavourites } from "../state/favourites/selectors";
import { selectUserId } from "../state/session";
import { validateItemLength } from "../utils/itemValidation";

export default function FavouriteEditorScreen({ navigation, route }) {
  const { slot } = route.params;
  const dispatch = useDispatch();
  const showSnackbar = useShowSnackbar();
  const { t } = useTranslation();
  const favourite = useSelector((state) =>
    selectUserFavourites(state, selectUserId(state)).find((candidate) => candidate.slot === slot),
  );
  const [text, setText] = useState(favourite?.item ?? "");
  const savedChoice = favourite ? { chainName: favourite.chainName, store: favourite.store } : null;
  const [storeChoice, setStoreChoice] = useState(savedChoice);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const item = text.trim();
  const lengthError = validateItemLength(text, t);

  function handleSave() {
    setIsSubmitted(true);
    if (item && !lengthError && storeChoice && navigation.isFocused()) {
      dispatch(setFavourite({ slot, item, ...storeChoice }));
      navigation.popTo("Favourites");
    }
  }

  function handleRemove() {
    dispatch(removeFavourite({ slot }));
    showSnackbar({
      messageKey: "favourites.editor.removed",
      values: { item: favourite.item },
      actionKey: "common.undo",
      onAction: () => dispatch(setFavourite({ slot, item: favourite.item, ...savedChoice })),
    });
    navigation.popTo("Favourites");
  }

  return (
    <Screen
      section="profile"
      title={t(`favourites.slots.${slot}.name`)}
      subtitle={t("favourites.editor.subtitle")}
      headerAction={
        favourite && (
          <IconButton
            icon="trash-outline"
            color="onSolid"
            label={t("favourites.editor.remove")}
            onPress={handleRemove}
          />
        )
      }
      footer={
        <>
          <ErrorBanner
            message={isSubmitted && !storeChoice && t("favourites.editor.storeRequired")}
          />
          <PillButton label={t("common.save")} onPress={handleSave} />
        </>
      }
    >
      <SectionHeading title={t("favourites.editor.itemLabel")} />
      <TextField
        isLabelHidden
        label={t("favourites.editor.itemLabel")}
        placeholder={t(`favourites.slots.${slot}.example`)}
        trailing={<FavouriteIcon slot={slot} item={item} />}
        autoFocus={!favourite}
        value={text}
        error={isSubmitted && !item ? t("favourites.editor.itemRequired") : lengthError}
        onChangeText={setText}
      />
      <SectionHeading title={t("favourites.editor.storeLabel")} />
      <StorePicker value={storeChoice} onChange={(choice) => setStoreChoice(choice)} />
      {storeChoice?.store === null && (
        <Banner
          tone="neutral"
          icon="location-outline"
          message={t("favourites.editor.nameOnlyHint")}
        />
      )}
      <DiscardGuard hasUnsavedText={item !== (favourite?.item ?? "")} />
    </Screen>
  );
}
