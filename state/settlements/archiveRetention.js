import { archiveCleared, receiptsArchived } from "./archive";
import { snapshotReceived } from "../sync/actions";

function getDroppedReceipts(previous, current) {
  const requests = Object.values(previous.requests.byId).filter(
    ({ id, completedAt }) => completedAt && !current.requests.byId[id],
  );
  const pickEntities = (name, ids) => ids.map((id) => previous[name].byId[id]).filter(Boolean);
  const requestIds = requests.map(({ id }) => id);
  const runIds = requests.map(({ runId }) => runId);
  const userIds = requests.flatMap(({ runnerId, requesterId }) => [runnerId, requesterId]);
  return {
    requests,
    users: pickEntities("users", userIds).map(({ id, displayName }) => ({ id, displayName })),
    runs: pickEntities("runs", runIds),
    items: Object.values(previous.items.byId).filter((item) => requestIds.includes(item.requestId)),
    settlements: pickEntities("settlements", requestIds),
  };
}

/** An old receipt leaves `GET /sync` once it is paid, possibly while its screen is open. */
export function startArchiveRetention({ startListening }) {
  return startListening({
    actionCreator: snapshotReceived,
    effect(_action, { dispatch, getOriginalState, getState }) {
      const dropped = getDroppedReceipts(getOriginalState().confirmed, getState().confirmed);
      // The server never drops an outstanding settlement, so such a copy missed an event.
      if (dropped.settlements.some(({ payeeId }) => payeeId)) {
        dispatch(archiveCleared());
      } else if (dropped.requests.length > 0) {
        dispatch(receiptsArchived(dropped));
      }
    },
  });
}
