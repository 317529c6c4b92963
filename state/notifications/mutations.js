import { postReadNotifications } from "../../api/notifications";
import { defineMutation } from "../sync/defineMutation";

export const markNotificationsRead = defineMutation({
  type: "notifications/markRead",
  buildRequest: postReadNotifications,
  applyOptimistically: (overlay, { ids }) =>
    ids.forEach((id) => overlay.updateEntity("notifications", id, { read: true })),
  getResponseEntities: ({ notifications }) => ({ notifications }),
  getScopeIds: () => ["notifications"],
});
