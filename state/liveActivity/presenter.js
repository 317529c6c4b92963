import { selectBuddyImageId, selectLiveActivityProps } from "./selectors";
import { BUDDY_EMOJI_BY_ID } from "../../config/buddies";
import { getTranslator } from "../../locales";
import { formatClockTime } from "../../utils/dates";
import { getMediaFileName } from "../../utils/mediaFiles";
import { selectOwnActiveRun } from "../runs/selectors";
import { selectIsForeground } from "../sync/connection";
import { selectLanguage } from "../users";

function formatEta(etaMs, language) {
  return getTranslator(language)("liveActivity.eta", { time: formatClockTime(etaMs, language) });
}

/** Makes the Lock Screen match the store. Calls run one at a time, so an end never overtakes a start. */
export function createActivityPresenter(
  { store, services: { liveActivity, media } },
  onBuddySaved,
) {
  let buddyImage = { id: null, uri: "" };
  let startedRunId = null;
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation) {
    // The user can turn Live Activities off in Settings, and the run must go on without one.
    lastOperation = lastOperation.then(operation).catch(() => {});
  }

  async function saveBuddyImage() {
    const id = selectBuddyImageId(store.getState());
    if (id === buddyImage.id) {
      return;
    }
    const photoUri = BUDDY_EMOJI_BY_ID[id]
      ? null
      : media.getFileUri(getMediaFileName({ id, kind: "photo" }));
    buddyImage = { id, uri: await liveActivity.saveBuddyImage(id, photoUri) };
    onBuddySaved(buddyImage.uri);
  }

  async function showOrEndActivity() {
    const state = store.getState();
    const props = selectLiveActivityProps(state);
    if (!props) {
      startedRunId = null;
      await liveActivity.endActivity();
      return;
    }
    const runId = selectOwnActiveRun(state).id;
    // iOS starts activities only in the foreground. One that the user dismissed stays dismissed.
    const canStart = selectIsForeground(state) && runId !== startedRunId;
    const etaText = props.countdownEndMs
      ? formatEta(props.countdownEndMs, selectLanguage(state))
      : "";
    await liveActivity.showActivity({ ...props, buddyUri: buddyImage.uri }, { canStart, etaText });
    if (canStart) {
      startedRunId = runId;
    }
  }

  return function presentActivity() {
    enqueueOperation(saveBuddyImage);
    enqueueOperation(showOrEndActivity);
  };
}
