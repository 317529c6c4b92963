import RunBuddyScreen from "../../screens/RunBuddyScreen";

export default { RunBuddy: { component: RunBuddyScreen } };
