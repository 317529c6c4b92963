import AccountDeletionScreen from "../../screens/AccountDeletionScreen";
import PaymentHandlesScreen from "../../screens/PaymentHandlesScreen";
import PhoneVerificationScreen from "../../screens/PhoneVerificationScreen";
import ProfileDetailsScreen from "../../screens/ProfileDetailsScreen";
import TourScreen from "../../screens/TourScreen";

export default {
  AccountDeletion: { component: AccountDeletionScreen },
  PaymentHandles: { component: PaymentHandlesScreen },
  PhoneVerification: { component: PhoneVerificationScreen },
  ProfileDetails: { component: ProfileDetailsScreen },
  // The back gesture would compete with a swipe to the previous card.
  Tour: {
    component: TourScreen,
    options: { animation: "slide_from_bottom", gestureEnabled: false },
  },
};
