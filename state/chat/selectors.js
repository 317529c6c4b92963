import { selectEntities } from "../sync/selectors";

export const selectHasUnreadMessages = (state) =>
  selectEntities(state, "threads").some((thread) => thread.unreadCount > 0);
