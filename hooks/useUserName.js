import { useSelector } from "react-redux";

import useTranslation from "./useTranslation";
import { selectUserById } from "../state/users";
import { getFirstName } from "../utils/text";

/** Returns the names of `userId`. Both are "Former member" for a deleted or unknown account. */
export default function useUserName(userId) {
  const { t } = useTranslation();
  const displayName = useSelector((state) => selectUserById(state, userId)?.displayName);

  if (!displayName) {
    return { displayName: t("common.formerMember"), firstName: t("common.formerMember") };
  }
  return { displayName, firstName: getFirstName(displayName) };
}
