import { createSelector } from "@reduxjs/toolkit";

import { deleteHousehold, postHousehold, postHouseholdAcceptance } from "../../api/shoppingList";
import { sendRequestAndSync } from "../apiRequests";
import { selectUserId } from "../session";
import { selectEntities } from "../sync/selectors";

const selectHouseholds = (state) => selectEntities(state, "households");

export const selectActiveHousehold = (state) =>
  selectHouseholds(state).find((household) => household.status === "active");

export function selectPartnerId(state) {
  const household = selectActiveHousehold(state);
  return household?.inviterId === selectUserId(state) ? household.inviteeId : household?.inviterId;
}

export const selectSentInvitation = (state) =>
  selectHouseholds(state).find(
    ({ status, inviterId }) => status === "pending" && inviterId === selectUserId(state),
  );

export const selectReceivedInvitations = createSelector(
  [selectHouseholds, selectUserId],
  (households, userId) =>
    households.filter(({ status, inviteeId }) => status === "pending" && inviteeId === userId),
);

export function inviteHouseholdPartner(inviteeId) {
  return (dispatch, _getState, { services }) =>
    dispatch(sendRequestAndSync(postHousehold({ id: services.system.createId(), inviteeId })));
}

export function acceptHouseholdInvitation(householdId) {
  return sendRequestAndSync(postHouseholdAcceptance(householdId));
}

/** Withdraws or declines an invitation, or stops sharing. */
export function leaveHousehold(householdId) {
  return sendRequestAndSync(deleteHousehold(householdId));
}
