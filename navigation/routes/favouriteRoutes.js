import FavouriteEditorScreen from "../../screens/FavouriteEditorScreen";
import FavouriteListScreen from "../../screens/FavouriteListScreen";
import SurpriseScreen from "../../screens/SurpriseScreen";

export default {
  FavouriteEditor: { component: FavouriteEditorScreen },
  Favourites: { component: FavouriteListScreen },
  Surprise: { component: SurpriseScreen },
};
