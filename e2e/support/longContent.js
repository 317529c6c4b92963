const pantry = require("../../config/products/pantry.json");
const produce = require("../../config/products/produce.json");

// Each name has the maximum length of a user's or circle's name, 40 characters.
const LONG_USER_NAME = "Maximiliana-Guadalupe Villaseñor-Quiroga";
const LONG_CIRCLE_NAME = "St. Bartholomew’s Tuesday Evening Supper";
const LONG_STORE_NAME = "Valley Wholesale Club and Garden Centres";

const PRODUCT_NAMES = [produce, pantry]
  .flatMap(Object.values)
  .flatMap(Object.keys)
  .map((names) => names.split(",")[0]);

/** Returns `count` distinct item texts. */
function listItemTexts(count) {
  return Array.from({ length: count }, (_, index) => {
    const quantity = Math.floor(index / PRODUCT_NAMES.length) + 1;
    const name = PRODUCT_NAMES[index % PRODUCT_NAMES.length];
    return quantity === 1 ? name : `${name}, ${quantity} packs`;
  });
}

module.exports = { LONG_CIRCLE_NAME, LONG_STORE_NAME, LONG_USER_NAME, listItemTexts };
