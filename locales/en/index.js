import account from "./account.json";
import board from "./board.json";
import buddy from "./buddy.json";
import chat from "./chat.json";
import circles from "./circles.json";
import common from "./common.json";
import favourites from "./favourites.json";
import goLive from "./goLive.json";
import home from "./home.json";
import invites from "./invites.json";
import items from "./items.json";
import list from "./list.json";
import liveActivity from "./liveActivity.json";
import location from "./location.json";
import media from "./media.json";
import moderation from "./moderation.json";
import notifications from "./notifications.json";
import nudges from "./nudges.json";
import onboarding from "./onboarding.json";
import receipts from "./receipts.json";
import runs from "./runs.json";
import settlements from "./settlements.json";
import shopping from "./shopping.json";
import stores from "./stores.json";
import surprises from "./surprises.json";

export default {
  account,
  board,
  buddy,
  chat,
  circles,
  common,
  favourites,
  goLive,
  home,
  invites,
  items,
  list,
  liveActivity,
  location,
  media,
  moderation,
  notifications,
  nudges,
  onboarding,
  receipts,
  runs,
  settlements,
  shopping,
  stores,
  surprises,
};
