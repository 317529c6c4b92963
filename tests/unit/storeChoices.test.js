import { rankChoices } from "../../utils/storeChoices";

const BRANCH = { id: "branch-1", chainName: "Corner Market" };

function rankWithoutPosition(query, chainName) {
  return rankChoices({ query, recentChoices: [], stores: [BRANCH], chains: [{ name: chainName }] });
}

test("ranks a branch with the typed name above a chain that only contains it", () => {
  const choices = rankWithoutPosition("corner market", "Seasons Corner Market");

  expect(choices.map(({ store }) => store)).toEqual([BRANCH, null]);
});

test("ranks a chain above its own branches when the position is unknown", () => {
  const choices = rankWithoutPosition("corner market", "Corner Market");

  expect(choices.map(({ store }) => store)).toEqual([null, BRANCH]);
});
