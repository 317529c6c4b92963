import { getItemTitle } from "./itemTitle";
import { getExpectedArrivalTime, isRequestSeen } from "./runs";
import { getFirstName } from "./text";
import { getTranslator } from "../locales";

// These keep the state under ActivityKit's 4 KB limit.
const MAX_TEXT_LENGTH = 40;
const MAX_CART_ITEM_COUNT = 4;

/** Counts code points, since half of a surrogate pair would make the state invalid JSON on iOS. */
function truncateText(text) {
  const characters = Array.from(text);
  return characters.length <= MAX_TEXT_LENGTH
    ? text
    : `${characters.slice(0, MAX_TEXT_LENGTH - 1).join("")}…`;
}

function getRequesterName({ t, usersById }, userId) {
  return getFirstName(usersById[userId]?.displayName ?? "") || t("liveActivity.unknownRequester");
}

function buildCaption(context, nextItem) {
  const { t, run, requests } = context;
  const store = truncateText(run.chainName);
  if (run.status === "live") {
    return t("liveActivity.onTheWay", { store });
  }
  if (!nextItem) {
    return store;
  }
  const { requesterId } = requests.find(({ id }) => id === nextItem.requestId);
  return requesterId === run.runnerId
    ? t("liveActivity.nextForYou", { store })
    : t("liveActivity.nextFor", { store, name: getRequesterName(context, requesterId) });
}

function buildHeadline({ t }, items, nextItem) {
  if (nextItem) {
    return truncateText(nextItem.text);
  }
  return t(items.length > 0 ? "liveActivity.allChecked" : "liveActivity.noItems");
}

function buildCartText({ t }, checkedItems) {
  const texts = checkedItems
    .slice(-MAX_CART_ITEM_COUNT)
    .reverse()
    .map((item) => truncateText(getItemTitle(item)));
  return texts.length > 0 ? t("liveActivity.cart", { items: texts.join(", ") }) : "";
}

function buildNewItemsText(context) {
  const { t, requests } = context;
  const unseenRequests = requests.filter((request) => !isRequestSeen(request));
  const count = unseenRequests.reduce(
    (total, request) => total + request.addedItemCount - request.seenItemCount,
    0,
  );
  if (unseenRequests.length === 0) {
    return "";
  }
  if (unseenRequests.length > 1) {
    return t("liveActivity.newFromMany", { count, people: unseenRequests.length });
  }
  const name = getRequesterName(context, unseenRequests[0].requesterId);
  return t("liveActivity.newFromOne", { count, name });
}

/** Builds what the Lock Screen shows. The server's runs/live_activity/props.py builds the same. */
export function buildLiveActivityProps({ run, requests, items, usersById, language }) {
  // A surprise stays off the Lock Screen, where its recipient could see it.
  const shownRequests = requests.filter(({ status, surprise }) => status === "open" && !surprise);
  const shownRequestIds = new Set(shownRequests.map(({ id }) => id));
  const shownItems = items.filter(({ requestId }) => shownRequestIds.has(requestId));
  const checkedItems = shownItems.filter(({ checked }) => checked);
  const nextItem = shownItems.find(({ checked, soldOut }) => !checked && !soldOut);
  const context = { t: getTranslator(language), run, requests: shownRequests, usersById };
  const hasItems = shownItems.length > 0;
  const isEnRoute = run.status === "live";

  return {
    caption: buildCaption(context, nextItem),
    headline: buildHeadline(context, shownItems, nextItem),
    countText: hasItems ? `${checkedItems.length}/${shownItems.length}` : "",
    progress: hasItems ? checkedItems.length / shownItems.length : 0,
    cartText: buildCartText(context, checkedItems),
    newItemsText: buildNewItemsText(context),
    countdownStartMs: isEnRoute ? Date.parse(run.startedAt) : 0,
    countdownEndMs: isEnRoute ? getExpectedArrivalTime(run) : 0,
  };
}
