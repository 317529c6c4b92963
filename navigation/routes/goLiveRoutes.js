import GoLiveScreen from "../../screens/GoLiveScreen";

export default {
  GoLive: { component: GoLiveScreen, options: { animation: "slide_from_bottom" } },
};
