import { Dimensions } from "react-native";

/** Finds the limit that the element's React component sets, which react-native-web ignores. */
function getMaxScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
  for (
    let fiber = element[fiberKey].return;
    fiber && !fiber.stateNode?.tagName;
    fiber = fiber.return
  ) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleRenderedText(textScale) {
  const elements = [...document.querySelectorAll("#root :is([dir=auto], input, textarea)")];
  const styles = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(textScale, getMaxScale(element));
    return {
      fontSize: `calc(${scale} * ${fontSize})`,
      lineHeight: `calc(${scale} * ${lineHeight})`,
    };
  });
  elements.forEach((element, index) => Object.assign(element.style, styles[index]));
}

/** A browser has no system text size. `window.simulateTextScale(2)` applies one to the screen. */
export function installTextScaleSimulation() {
  let fontScale = 1;
  Dimensions.addEventListener("change", ({ window }) => Object.assign(window, { fontScale }));
  window.simulateTextScale = async (textScale) => {
    fontScale = textScale;
    window.visualViewport.dispatchEvent(new Event("resize"));
    await new Promise((resolve) => setTimeout(resolve, 200));
    scaleRenderedText(textScale);
  };
}
