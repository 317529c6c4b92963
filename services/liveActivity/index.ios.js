import { addPushToStartTokenListener, createLiveActivity } from "expo-widgets";

import saveBuddyImage from "./buddyImage";
import RunActivity from "./RunActivity";
import { ACTIVE_RUN_URL, LIVE_ACTIVITY_NAME } from "../../config/liveActivity";

const runActivities = createLiveActivity(LIVE_ACTIVITY_NAME, RunActivity);

let tokenListener = null;
// Holding the activity keeps its native token observer from being released.
let observedActivity = null;

async function observeUpdateToken(activity) {
  if (activity.getId() === observedActivity?.getId()) {
    return;
  }
  observedActivity = activity;
  activity.addPushTokenListener(({ pushToken }) => tokenListener?.({ updateToken: pushToken }));
  const updateToken = await activity.getPushToken();
  if (updateToken) {
    tokenListener?.({ updateToken });
  }
}

function endActivities(activities) {
  return Promise.all(activities.map((activity) => activity.end("immediate")));
}

/** The active run on the Lock Screen and in the Dynamic Island. */
export default {
  canShowBuddy: () => true,
  saveBuddyImage,

  /** Updates the existing activity, which outlives the app, or starts one if `canStart`. */
  async showActivity(props, { canStart }) {
    const staleDate = props.countdownEndMs ? new Date(props.countdownEndMs) : undefined;
    // The server and the app can both start an activity for a scheduled run.
    const [activity, ...duplicates] = runActivities.getInstances();
    await endActivities(duplicates);
    if (activity) {
      await activity.update(props, staleDate);
      await observeUpdateToken(activity);
    } else if (canStart) {
      await observeUpdateToken(runActivities.start(props, ACTIVE_RUN_URL, staleDate));
    }
  },

  async endActivity() {
    await endActivities(runActivities.getInstances());
    tokenListener?.({ updateToken: null });
  },

  /** Calls `listener` with `{startToken}` or `{updateToken}` when ActivityKit issues one. */
  subscribeToTokens(listener) {
    tokenListener = listener;
    const subscription = addPushToStartTokenListener(({ activityPushToStartToken }) =>
      listener({ startToken: activityPushToStartToken }),
    );
    return () => {
      tokenListener = null;
      subscription.remove();
    };
  },
};
