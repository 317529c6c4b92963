import { createHash } from "node:crypto";

/** Creates a random source whose sequence depends only on `seed`. */
export default function createRandom(seed) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    return createHash("sha256").update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  const drawInteger = (exclusiveMax) => Math.floor(drawFraction() * exclusiveMax);

  return {
    drawInteger,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    drawElement: (elements) => elements[drawInteger(elements.length)],
  };
}
