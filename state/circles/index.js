import { inviteLinkReducer, invitePreviewReducer } from "./inviteLink";
import { startInviteLinkEffects } from "./inviteLinkEffects";
import * as mutations from "./mutations";

export default {
  mutations,
  deviceReducers: { inviteLink: inviteLinkReducer },
  transientReducers: { invitePreview: invitePreviewReducer },
  startEffects: startInviteLinkEffects,
};
