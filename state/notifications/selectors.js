import { createSelector } from "@reduxjs/toolkit";

import { selectEntities } from "../sync/selectors";

/** Selects the notifications, newest first. */
export const selectNotifications = createSelector(
  [(state) => selectEntities(state, "notifications")],
  (notifications) =>
    [...notifications].sort(
      (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
    ),
);

export const selectUnreadNotificationIds = createSelector([selectNotifications], (notifications) =>
  notifications.filter(({ read }) => !read).map(({ id }) => id),
);
