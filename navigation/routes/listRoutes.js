import HouseholdScreen from "../../screens/HouseholdScreen";

export default { Household: { component: HouseholdScreen } };
