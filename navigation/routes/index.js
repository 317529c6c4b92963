import accountRoutes from "./accountRoutes";
import buddyRoutes from "./buddyRoutes";
import chatRoutes from "./chatRoutes";
import circleRoutes from "./circleRoutes";
import favouriteRoutes from "./favouriteRoutes";
import goLiveRoutes from "./goLiveRoutes";
import listRoutes from "./listRoutes";
import notificationRoutes from "./notificationRoutes";
import runRoutes from "./runRoutes";
import settlementRoutes from "./settlementRoutes";

/** The screens above the tabs, as `{RouteName: {component, options?}}`. */
export default {
  ...accountRoutes,
  ...buddyRoutes,
  ...chatRoutes,
  ...circleRoutes,
  ...favouriteRoutes,
  ...goLiveRoutes,
  ...listRoutes,
  ...notificationRoutes,
  ...runRoutes,
  ...settlementRoutes,
};
