import AddItemsScreen from "../../screens/AddItemsScreen";
import RunScreen from "../../screens/RunScreen";

export default {
  Run: { component: RunScreen },
  AddItems: { component: AddItemsScreen, options: { animation: "slide_from_bottom" } },
};
