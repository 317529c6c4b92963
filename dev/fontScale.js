import { Dimensions } from "react-native";

const TEXT_SELECTOR = "div[dir], h1[dir], div[dir] span, div[dir] a, input, textarea";

let currentFontScale = 1;
let styleOverrides = [];

// react-native-web always reports fontScale 1. This listener runs before those of the components.
Dimensions.addEventListener("change", (dimensions) => {
  dimensions.window.fontScale = currentFontScale;
});

/**
 * react-native-web drops `maxFontSizeMultiplier` and `allowFontScaling`, and React has no public way
 * from an element to its props, so this reads the element's fiber.
 */
function getMaxFontScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
  if (!fiberKey) {
    throw new Error(`<${element.localName}> has no __reactFiber$ property; did React rename it?`);
  }
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function getScaledStyle(element) {
  const scale = Math.min(currentFontScale, getMaxFontScale(element));
  const scaleLength = (length) => length.replace(/[\d.]+/, (pixels) => pixels * scale);
  const { fontSize, lineHeight } = getComputedStyle(element);
  return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
}

/** Imitates a phone's text size setting on the text that is rendered now. */
export default async function previewFontScale(fontScale) {
  if (fontScale === 1 && currentFontScale === 1) {
    return;
  }
  styleOverrides.forEach((override) => override.cancel());
  currentFontScale = fontScale;
  window.visualViewport.dispatchEvent(new Event("resize"));
  await new Promise(requestAnimationFrame);

  const elements = fontScale === 1 ? [] : [...document.querySelectorAll(TEXT_SELECTOR)];
  // Nested text inherits its size, so every style is computed before the first is overridden.
  const styles = elements.map(getScaledStyle);
  styleOverrides = elements.map((element, index) =>
    element.animate(styles[index], { fill: "forwards" }),
  );
}
