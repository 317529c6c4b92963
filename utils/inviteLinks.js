const INVITE_LINK_PATTERN = /\/invite\/([0-9a-f]+)\b/i;

/** Returns the token of the first invite link in `text`, or null. */
export function parseInviteToken(text) {
  return INVITE_LINK_PATTERN.exec(text)?.[1].toLowerCase() ?? null;
}

/** Returns the first of `invites` that admits anyone who has its link. */
export function findSharedInvite(invites) {
  return invites.find((invite) => invite.maxUses === null);
}
