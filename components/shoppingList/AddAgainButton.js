import { useSelector } from "react-redux";

import { useShowSnackbar } from "../../contexts/SnackbarContext";
import useListActions from "../../hooks/useListActions";
import useTranslation from "../../hooks/useTranslation";
import { selectOpenTextKeys } from "../../state/shoppingList/selectors";
import { normalizeForMatching } from "../../utils/text";
import IconButton from "../common/IconButton";
import PillButton from "../common/PillButton";

/** Puts `texts` on My List. `isIconOnly` is the form for the row of a single item. */
export default function AddAgainButton({ texts, isIconOnly = false }) {
  const showSnackbar = useShowSnackbar();
  const { addDrafts } = useListActions();
  const { t } = useTranslation();
  const isListed = useSelector((state) =>
    texts.every((text) => selectOpenTextKeys(state).has(normalizeForMatching(text))),
  );

  function handlePress() {
    const error = addDrafts(texts.map((text) => ({ text })));
    if (error) {
      showSnackbar({ error });
    }
  }

  if (texts.length === 0) {
    return null;
  }
  if (isIconOnly) {
    return (
      <IconButton
        icon={isListed ? "list-circle" : "add-circle-outline"}
        color="accent"
        label={t(isListed ? "list.duplicateText" : "list.addAgain.single", { text: texts[0] })}
        onPress={handlePress}
      />
    );
  }
  return (
    <PillButton
      isCompact
      variant="secondary"
      icon={isListed ? "checkmark" : "repeat"}
      label={t(isListed ? "list.addAgain.listed" : "list.addAgain.all")}
      onPress={handlePress}
    />
  );
}
