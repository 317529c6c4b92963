import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import useAsyncAction from "./useAsyncAction";
import { ensureCircleInvites, fetchCircleInvites } from "../state/circles/invites";
import { selectMemberIds } from "../state/circles/selectors";
import { selectIsSocketConnected } from "../state/sync/connection";

/** Loads a circle's active invites on focus, after a reconnect, and when someone joins. */
export default function useCircleInvites(circleId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isSocketConnected = useSelector(selectIsSocketConnected);
  const memberCount = useSelector((state) => selectMemberIds(state, circleId).length);
  const [invites, setInvites] = useState(null);

  const { runAction, isRunning, errorMessage } = useAsyncAction(async (fetchInvites) =>
    setInvites(await dispatch(fetchInvites(circleId))),
  );
  // Only the first load creates a link, so a reload does not replace one that was just revoked.
  const reloadInvites = useEffectEvent(() =>
    runAction(invites ? fetchCircleInvites : ensureCircleInvites),
  );

  useEffect(() => {
    if (isFocused) {
      reloadInvites();
    }
  }, [isFocused, isSocketConnected, memberCount]);

  return {
    invites,
    errorMessage,
    isLoading: isRunning,
    ensureLink: () => runAction(ensureCircleInvites),
    removeInvite: (inviteId) =>
      setInvites((current) => current.filter(({ id }) => id !== inviteId)),
  };
}
