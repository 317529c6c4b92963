import { useNavigation } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";

import useTranslation from "../../hooks/useTranslation";
import { dismissPrompt, selectLocationPrompt } from "../../state/location/prompts";
import ConfirmSheet from "../common/ConfirmSheet";

const EMOJI_BY_KIND = {
  departure: ":shopping-bags:",
  favouriteStore: ":sparkling-heart:",
  surprise: ":wrapped-gift:",
};

/** Shows a nudge or the departure prompt while the app is on screen. */
export default function LocationPrompts() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { prompt, isVisible } = useSelector(selectLocationPrompt);

  if (!prompt) {
    return null;
  }
  const { kind, values, route } = prompt;

  function handleConfirm() {
    dispatch(dismissPrompt(kind));
    navigation.navigate(route.name, route.params, { pop: true });
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      emoji={EMOJI_BY_KIND[kind]}
      title={t(`nudges.${kind}.title`, values)}
      message={t(`nudges.${kind}.message`, values)}
      confirmLabel={t(`nudges.${kind}.confirm`, values)}
      cancelLabel={t("common.notNow")}
      onConfirm={handleConfirm}
      onClose={() => dispatch(dismissPrompt(kind))}
    />
  );
}
