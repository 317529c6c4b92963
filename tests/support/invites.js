import { CIRCLE } from "./users";

const TOKEN = "0123456789abcdef0123456789abcdef";

/** A shared link to CIRCLE. */
export const INVITE = {
  id: "00000000-0000-4000-8000-000000000020",
  version: 1,
  circleId: CIRCLE.id,
  token: TOKEN,
  url: `https://totealong.example/invite/${TOKEN}`,
  status: "pending",
  maxUses: null,
  useCount: 0,
  createdAt: "2027-01-01T12:00:00Z",
  expiresAt: "2027-01-31T12:00:00Z",
};
