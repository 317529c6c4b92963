import AccountDeletionScreen from "../screens/AccountDeletionScreen";
import AddItemsScreen from "../screens/AddItemsScreen";
import BalanceScreen from "../screens/BalanceScreen";
import BlockListScreen from "../screens/BlockListScreen";
import CircleCreationScreen from "../screens/CircleCreationScreen";
import CircleInviteScreen from "../screens/CircleInviteScreen";
import CircleScreen from "../screens/CircleScreen";
import CircleSettingsScreen from "../screens/CircleSettingsScreen";
import ContactInviteScreen from "../screens/ContactInviteScreen";
import FavouriteEditorScreen from "../screens/FavouriteEditorScreen";
import FavouriteListScreen from "../screens/FavouriteListScreen";
import FriendProfileScreen from "../screens/FriendProfileScreen";
import GoLiveScreen from "../screens/GoLiveScreen";
import HouseholdScreen from "../screens/HouseholdScreen";
import InviteLinkEntryScreen from "../screens/InviteLinkEntryScreen";
import MessageThreadScreen from "../screens/MessageThreadScreen";
import NotificationListScreen from "../screens/NotificationListScreen";
import NotificationSettingsScreen from "../screens/NotificationSettingsScreen";
import OwnerTransferScreen from "../screens/OwnerTransferScreen";
import OwnStoreListScreen from "../screens/OwnStoreListScreen";
import PaymentHandlesScreen from "../screens/PaymentHandlesScreen";
import PhoneVerificationScreen from "../screens/PhoneVerificationScreen";
import PriceEntryScreen from "../screens/PriceEntryScreen";
import ProfileDetailsScreen from "../screens/ProfileDetailsScreen";
import ReceiptScreen from "../screens/ReceiptScreen";
import RunBuddyScreen from "../screens/RunBuddyScreen";
import RunScreen from "../screens/RunScreen";
import SettleScreen from "../screens/SettleScreen";
import StoreEditorScreen from "../screens/StoreEditorScreen";
import SurpriseScreen from "../screens/SurpriseScreen";
import ThreadListScreen from "../screens/ThreadListScreen";
import ThreadPickerScreen from "../screens/ThreadPickerScreen";
import TourScreen from "../screens/TourScreen";

/** The screens above the tabs, as `{RouteName: {component, options?}}`. */
export default {
  GoLive: { component: GoLiveScreen, options: { animation: "slide_from_bottom" } },

  Run: { component: RunScreen },
  AddItems: { component: AddItemsScreen, options: { animation: "slide_from_bottom" } },

  Balance: { component: BalanceScreen },
  PriceEntry: { component: PriceEntryScreen },
  Receipt: { component: ReceiptScreen },
  Settle: { component: SettleScreen },

  Household: { component: HouseholdScreen },

  BlockList: { component: BlockListScreen },
  Circle: { component: CircleScreen },
  CircleCreation: { component: CircleCreationScreen },
  CircleInvite: { component: CircleInviteScreen },
  CircleSettings: { component: CircleSettingsScreen },
  ContactInvite: { component: ContactInviteScreen },
  FriendProfile: { component: FriendProfileScreen },
  InviteLinkEntry: { component: InviteLinkEntryScreen },
  OwnerTransfer: { component: OwnerTransferScreen },

  MessageThread: { component: MessageThreadScreen },
  ThreadList: { component: ThreadListScreen },
  ThreadPicker: { component: ThreadPickerScreen },

  FavouriteEditor: { component: FavouriteEditorScreen },
  Favourites: { component: FavouriteListScreen },
  Surprise: { component: SurpriseScreen },

  NotificationList: { component: NotificationListScreen },
  NotificationSettings: { component: NotificationSettingsScreen },

  OwnStoreList: { component: OwnStoreListScreen },
  StoreEditor: { component: StoreEditorScreen },

  RunBuddy: { component: RunBuddyScreen },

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
