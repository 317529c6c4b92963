/** The five slots in display order, each with the icon that stands for an unknown product. */
export const FAVOURITE_SLOTS = {
  drink: { emoji: ":hot-beverage:", tone: "amber" },
  food: { emoji: ":taco:", tone: "green" },
  treat: { emoji: ":doughnut:", tone: "berry" },
  snack: { emoji: ":pretzel:", tone: "blue" },
  pickmeup: { emoji: ":tulip:", tone: "purple" },
};

export const FAVOURITE_SLOT_NAMES = Object.keys(FAVOURITE_SLOTS);
export const FAVOURITE_SLOT_EMOJIS = Object.values(FAVOURITE_SLOTS).map(({ emoji }) => emoji);
