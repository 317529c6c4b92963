import { useSelector } from "react-redux";

import useTranslation from "./useTranslation";
import useUserName from "./useUserName";
import { selectUserId } from "../state/session";

/** Returns the first name of `userId`, or "You" for the signed-in user. */
export default function useShortUserName(userId) {
  const { t } = useTranslation();
  const { firstName } = useUserName(userId);

  return useSelector(selectUserId) === userId ? t("common.you") : firstName;
}
