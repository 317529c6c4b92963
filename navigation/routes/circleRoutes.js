import BlockedPeopleScreen from "../../screens/BlockedPeopleScreen";
import CircleCreationScreen from "../../screens/CircleCreationScreen";
import CircleInviteScreen from "../../screens/CircleInviteScreen";
import CircleScreen from "../../screens/CircleScreen";
import CircleSettingsScreen from "../../screens/CircleSettingsScreen";
import ContactInviteScreen from "../../screens/ContactInviteScreen";
import FriendProfileScreen from "../../screens/FriendProfileScreen";
import InviteLinkEntryScreen from "../../screens/InviteLinkEntryScreen";
import OwnerTransferScreen from "../../screens/OwnerTransferScreen";

export default {
  BlockedPeople: { component: BlockedPeopleScreen },
  Circle: { component: CircleScreen },
  CircleCreation: { component: CircleCreationScreen },
  CircleInvite: { component: CircleInviteScreen },
  CircleSettings: { component: CircleSettingsScreen },
  ContactInvite: { component: ContactInviteScreen },
  FriendProfile: { component: FriendProfileScreen },
  InviteLinkEntry: { component: InviteLinkEntryScreen },
  OwnerTransfer: { component: OwnerTransferScreen },
};
