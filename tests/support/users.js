/** Entities for component tests. Ana is the signed-in user. */

function buildUser(idDigit, displayName, fields) {
  return {
    id: `00000000-0000-4000-8000-00000000000${idDigit}`,
    version: 1,
    displayName,
    address: null,
    venmoHandle: null,
    zelleHandle: null,
    ...fields,
  };
}

const CREATED_AT = "2027-01-01T12:00:00Z";

export const ANA = buildUser(1, "Ana Torres", {
  email: "ana@example.com",
  language: "en",
  buddyKind: "builtin",
  buddyUri: null,
  tourDone: true,
  phoneLastDigits: null,
  createdAt: CREATED_AT,
});
export const ROSA = buildUser(2, "Rosa García", { address: "18 Maple St" });
export const DAN = buildUser(3, "Dan Kim", {
  venmoHandle: "dan-kim",
  zelleHandle: "dan@example.com",
});

export const CIRCLE = {
  id: "00000000-0000-4000-8000-000000000010",
  version: 1,
  name: "Maple Street",
  ownerId: ANA.id,
  createdAt: CREATED_AT,
};

/** The part of a snapshot in which Ana owns a circle with Rosa and Dan. */
export const CIRCLE_SNAPSHOT = {
  users: [ROSA, DAN],
  circles: [CIRCLE],
  memberships: [ANA, ROSA, DAN].map((user) => ({
    id: `membership-${user.id}`,
    version: 1,
    circleId: CIRCLE.id,
    userId: user.id,
    role: user === ANA ? "owner" : "member",
    joinedAt: CREATED_AT,
  })),
};
