import { useSelector } from "react-redux";

import useShortUserName from "./useShortUserName";
import useTranslation from "./useTranslation";
import { selectUserId } from "../state/session";
import { getItemTitle } from "../utils/itemTitle";

function getItemStatus(item, viewerRole) {
  if (item.isRemoved) {
    return { key: "removed", tone: "neutral" };
  }
  if (item.isUnbought) {
    return { key: item.soldOut ? "soldOut" : "notBought", tone: "amber" };
  }
  if (item.substituteText) {
    return { key: "substituted", tone: "amber" };
  }
  if (item.proposalStatus) {
    const tone = item.proposalStatus === "accepted" ? "green" : "amber";
    return { key: `${viewerRole}.${item.proposalStatus}`, tone };
  }
  if (item.soldOut) {
    return { key: "soldOut", tone: "amber" };
  }
  return null;
}

/** Returns the lines that describe `item`: `{title, details, status: {text, tone} | null}`. */
export default function useItemDescription(item, { requesterId, showsRequester }) {
  const { t } = useTranslation();
  const userId = useSelector(selectUserId);
  const name = useShortUserName(requesterId);
  const status = getItemStatus(item, requesterId === userId ? "requester" : "runner");
  const values = { name, text: item.text, proposal: item.proposalText };
  const owner = showsRequester ? [name, item.surprise && t("items.status.surprise")] : [];

  return {
    title: getItemTitle(item),
    details: [...owner, item.note].filter(Boolean).join(" · "),
    status: status && { text: t(`items.status.${status.key}`, values), tone: status.tone },
  };
}
