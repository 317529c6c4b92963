import { createAction, createReducer, isAnyOf } from "@reduxjs/toolkit";

import { sessionEnded } from "../session";

/** Payload: the link's token. */
export const inviteLinkOpened = createAction("inviteLink/opened");
export const inviteLinkDismissed = createAction("inviteLink/dismissed");

/** Payload: `{preview}` or `{errorCode}`. */
export const inviteLinkResolved = createAction("inviteLink/resolved");

/** The link that awaits an answer. It is stored per device, to survive sign-in and a restart. */
export const inviteLinkReducer = createReducer({ token: null }, (builder) =>
  builder
    .addCase(inviteLinkOpened, (_state, { payload: token }) => ({ token }))
    .addMatcher(isAnyOf(inviteLinkDismissed, sessionEnded), () => ({ token: null })),
);

/** The server's answer about that link. It outlasts a dismissal, for the closing animation. */
export const invitePreviewReducer = createReducer({ isResolved: false }, (builder) =>
  builder
    .addCase(inviteLinkOpened, () => ({ isResolved: false }))
    .addCase(inviteLinkResolved, (_state, { payload }) => ({ ...payload, isResolved: true })),
);

export const selectInviteToken = (state) => state.inviteLink.token;
export const selectInvitePreview = (state) => state.invitePreview;
