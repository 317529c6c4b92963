import baby from "./baby.json";
import bakery from "./bakery.json";
import baking from "./baking.json";
import dairy from "./dairy.json";
import deli from "./deli.json";
import drinks from "./drinks.json";
import flowers from "./flowers.json";
import frozen from "./frozen.json";
import hardware from "./hardware.json";
import health from "./health.json";
import household from "./household.json";
import meat from "./meat.json";
import pantry from "./pantry.json";
import pets from "./pets.json";
import produce from "./produce.json";
import snacks from "./snacks.json";

/**
 * The categories in the order of a route through a store, with refrigerated goods last.
 * Each file maps an emoji to `{"English name, aliases": "Spanish name, aliases"}`.
 */
export const CATEGORIES = {
  produce: { emoji: ":leafy-green:", tone: "green", productsByEmoji: produce },
  flowers: { emoji: ":bouquet:", tone: "berry", productsByEmoji: flowers },
  bakery: { emoji: ":baguette-bread:", tone: "amber", productsByEmoji: bakery },
  deli: { emoji: ":sandwich:", tone: "berry", productsByEmoji: deli },
  pantry: { emoji: ":canned-food:", tone: "amber", productsByEmoji: pantry },
  baking: { emoji: ":salt:", tone: "purple", productsByEmoji: baking },
  snacks: { emoji: ":popcorn:", tone: "berry", productsByEmoji: snacks },
  drinks: { emoji: ":cup-with-straw:", tone: "teal", productsByEmoji: drinks },
  health: { emoji: ":pill:", tone: "teal", productsByEmoji: health },
  baby: { emoji: ":baby-bottle:", tone: "blue", productsByEmoji: baby },
  pets: { emoji: ":dog-face:", tone: "purple", productsByEmoji: pets },
  household: { emoji: ":sponge:", tone: "purple", productsByEmoji: household },
  hardware: { emoji: ":hammer:", tone: "amber", productsByEmoji: hardware },
  meat: { emoji: ":cut-of-meat:", tone: "red", productsByEmoji: meat },
  dairy: { emoji: ":glass-of-milk:", tone: "blue", productsByEmoji: dairy },
  frozen: { emoji: ":ice:", tone: "teal", productsByEmoji: frozen },
  other: { emoji: ":shopping-bags:", tone: "neutral", productsByEmoji: {} },
};

export const CATEGORY_ORDER = Object.keys(CATEGORIES);

/** @type {{category: string, emoji: string, names: {en: string[], es: string[]}}[]} */
export const PRODUCTS = Object.entries(CATEGORIES).flatMap(([category, { productsByEmoji }]) =>
  Object.entries(productsByEmoji).flatMap(([emoji, translations]) =>
    Object.entries(translations).map(([englishNames, spanishNames]) => ({
      category,
      emoji,
      names: { en: englishNames.split(", "), es: spanishNames.split(", ") },
    })),
  ),
);
