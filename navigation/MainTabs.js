import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import TabBar from "./TabBar";
import CircleListScreen from "../screens/CircleListScreen";
import MyListScreen from "../screens/MyListScreen";
import OwnProfileScreen from "../screens/OwnProfileScreen";
import ReceiptListScreen from "../screens/ReceiptListScreen";
import RunFeedScreen from "../screens/RunFeedScreen";

const Tabs = createBottomTabNavigator();

export default function MainTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={RunFeedScreen} />
      <Tabs.Screen name="MyList" component={MyListScreen} />
      <Tabs.Screen name="Circles" component={CircleListScreen} />
      <Tabs.Screen name="Receipts" component={ReceiptListScreen} />
      <Tabs.Screen name="OwnProfile" component={OwnProfileScreen} />
    </Tabs.Navigator>
  );
}
