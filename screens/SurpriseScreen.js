import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import Banner from "../components/common/Banner";
import Card from "../components/common/Card";
import CheckMark from "../components/common/CheckMark";
import DiscardGuard from "../components/common/DiscardGuard";
import EmptyView from "../components/common/EmptyView";
import ErrorBanner from "../components/common/ErrorBanner";
import OrbitIllustration from "../components/common/OrbitIllustration";
import PillButton from "../components/common/PillButton";
import Screen from "../components/common/Screen";
import SectionHeading from "../components/common/SectionHeading";
import SwitchRow from "../components/common/SwitchRow";
import TextField from "../components/common/TextField";
import FavouriteRow from "../components/favourites/FavouriteRow";
import StoreIcon from "../components/stores/StoreIcon";
import { FAVOURITE_SLOT_EMOJIS } from "../config/favourites";
import { MAX_PENDING_SURPRISES } from "../config/limits";
import { useServices } from "../contexts/ServicesContext";
import { useShowSnackbar } from "../contexts/SnackbarContext";
import useTranslation from "../hooks/useTranslation";
import useUserName from "../hooks/useUserName";
import { selectIsFriend } from "../state/circles/selectors";
import { selectUserFavourites } from "../state/favourites/selectors";
import { createSurprise } from "../state/runs/mutations";
import { selectOwnActiveRun, selectPendingSurprises } from "../state/runs/selectors";
import { validateItemLength } from "../utils/itemValidation";

export default function SurpriseScreen({ navigation, route }) {
  const { userId } = route.params;
  const dispatch = useDispatch();
  const { system } = useServices();
  const showSnackbar = useShowSnackbar();
  const { t } = useTranslation();
  const { firstName: name } = useUserName(userId);
  const isFriend = useSelector((state) => selectIsFriend(state, userId));
  const favourites = useSelector((state) => selectUserFavourites(state, userId));
  const run = useSelector(selectOwnActiveRun);
  const isAtLimit = useSelector(selectPendingSurprises).length >= MAX_PENDING_SURPRISES;
  const [favouriteText, setFavouriteText] = useState(route.params.text ?? favourites[0]?.item);
  const [customText, setCustomText] = useState("");
  const [joinsRun, setJoinsRun] = useState(true);
  const text = favouriteText ?? customText.trim();
  const lengthError = validateItemLength(text, t);

  function handleCustomTextChange(newText) {
    setFavouriteText(null);
    setCustomText(newText);
  }

  function handleSubmit() {
    if (!navigation.isFocused()) {
      return;
    }
    const runId = joinsRun ? run?.id : undefined;
    dispatch(createSurprise({ id: system.createId(), recipientId: userId, text, runId }));
    system.playSuccessHaptic();
    showSnackbar({ messageKey: "surprises.form.created" });
    navigation.popTo("MainTabs", { screen: "Home" });
  }

  if (!isFriend) {
    return (
      <Screen section="circles" title={t("surprises.name")}>
        <EmptyView
          emoji=":wrapped-gift:"
          satellites={FAVOURITE_SLOT_EMOJIS}
          title={t("surprises.unavailable.title")}
          message={t("surprises.unavailable.message")}
        />
      </Screen>
    );
  }
  return (
    <Screen
      section="circles"
      title={t("surprises.title", { name })}
      footer={
        <>
          <ErrorBanner
            message={
              isAtLimit && t("runs.errors.tooManySurprises", { limit: MAX_PENDING_SURPRISES })
            }
          />
          <PillButton
            icon="gift"
            label={t("surprises.form.submit")}
            disabled={!text || Boolean(lengthError) || isAtLimit}
            onPress={handleSubmit}
          />
        </>
      }
    >
      {favourites.length === 0 && (
        <OrbitIllustration emoji=":wrapped-gift:" satellites={FAVOURITE_SLOT_EMOJIS} size={200} />
      )}
      <Banner emoji=":shushing-face:" message={t("surprises.form.privacy", { name })} />
      {favourites.length > 0 && (
        <>
          <SectionHeading title={t("favourites.ownerTitle", { name })} />
          <Card hasRows>
            {favourites.map((favourite) => (
              <FavouriteRow
                key={favourite.slot}
                favourite={favourite}
                role="radio"
                aria-checked={favourite.item === text}
                trailing={<CheckMark checked={favourite.item === text} />}
                onPress={() => setFavouriteText(favourite.item)}
              />
            ))}
          </Card>
        </>
      )}
      <TextField
        label={t(favourites.length > 0 ? "surprises.form.customLabel" : "surprises.form.label")}
        placeholder={t("surprises.form.placeholder")}
        value={customText}
        error={lengthError}
        onChangeText={handleCustomTextChange}
      />
      {run && (
        <Card hasRows>
          <SwitchRow
            leading={<StoreIcon chainName={run.chainName} />}
            title={t("surprises.form.joinRun")}
            subtitle={run.chainName}
            value={joinsRun}
            onValueChange={setJoinsRun}
          />
        </Card>
      )}
      <DiscardGuard hasUnsavedText={Boolean(customText.trim())} />
    </Screen>
  );
}
