import { useSelector } from "react-redux";

import useTranslation from "./useTranslation";
import { selectThreadTitle } from "../state/chat/selectors";

export default function useThreadTitle(threadKey) {
  const { t } = useTranslation();
  const title = useSelector((state) => selectThreadTitle(state, threadKey));

  // A deleted account has an empty name.
  return title === "" ? t("common.formerMember") : (title ?? t("chat.title"));
}
