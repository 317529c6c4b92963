import { markThreadRead } from "../chat/mutations";
import { selectMediaFiles } from "../media/files";
import { selectQueuedMutations } from "../sync/selectors";

/** Selects how many of the user's changes and uploads a sign-out would discard. */
export function selectUnsentChangeCount(state) {
  const changes = selectQueuedMutations(state).filter(
    ({ type }) => type !== markThreadRead.mutationType,
  );
  const uploads = selectMediaFiles(state).filter(({ status }) => status === "pending");
  return changes.length + uploads.length;
}
