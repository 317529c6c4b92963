import { useNavigation } from "@react-navigation/native";

import ListRow from "../common/ListRow";
import Tile from "../common/Tile";

/** A settings row that opens `routeName`. */
export default function RouteRow({ routeName, icon, tone, ...rowProps }) {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<Tile icon={icon} tone={tone} />}
      {...rowProps}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
