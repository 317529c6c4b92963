import { parseInviteToken } from "../../../utils/inviteLinks";

const TOKEN = "0123456789abcdef0123456789abcdef";

test.each([
  `https://totealong.example/invite/${TOKEN}`,
  `totealong://invite/${TOKEN}`,
  `https://totealong.example/invite/${TOKEN}?lang=es`,
  `Join Family on Totealong: https://totealong.example/invite/${TOKEN}. See you!`,
  `HTTPS://TOTEALONG.EXAMPLE/INVITE/${TOKEN.toUpperCase()}`,
])("finds the token in %s", (text) => {
  expect(parseInviteToken(text)).toBe(TOKEN);
});

test.each(["", "hello", "https://totealong.example/privacy", "totealong://invite/../me"])(
  "finds no token in %j",
  (text) => {
    expect(parseInviteToken(text)).toBeNull();
  },
);
