import { useSelector } from "react-redux";

import useTranslation from "./useTranslation";
import { selectUserById } from "../state/users";

/** Returns the names of `userId`. Both are "Former member" for a deleted or unknown account. */
export default function useUserName(userId) {
  const { t } = useTranslation();
  const displayName = useSelector((state) => selectUserById(state, userId)?.displayName);

  if (!displayName) {
    return { displayName: t("common.formerMember"), firstName: t("common.formerMember") };
  }
  return { displayName, firstName: displayName.split(/\s+/)[0] };
}
