import {Dimensions} from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps?: {maxFontSizeMultiplier?: number; allowFontScaling?: boolean};
}

const getMaxMultiplier = (element: HTMLElement): number => {
  const key = Object.keys(element).find(name =>
    name.startsWith('__reactFiber'),
  );
  let fiber = key ? (element as unknown as Record<string, Fiber>)[key] : null;
  for (; fiber; fiber = fiber.return) {
    const props = fiber.memoizedProps;
    if (props?.allowFontScaling === false) {
      return 1;
    }
    if (props?.maxFontSizeMultiplier) {
      return props.maxFontSizeMultiplier;
    }
  }
  return Infinity;
};

/** Approximates the phone's text size setting, which a browser lacks. */
export const emulateFontScale = (fontScale: number): void => {
  if (fontScale === 1) {
    return;
  }
  Dimensions.get('window').fontScale = fontScale;
  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')]
      .filter(element => !scaledElements.has(element))
      .map(element => {
        const {fontSize, lineHeight} = getComputedStyle(element);
        return {element, fontSize, lineHeight};
      })
      .forEach(({element, fontSize, lineHeight}) => {
        const scale = Math.min(fontScale, getMaxMultiplier(element));
        scaledElements.add(element);
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      });
  }).observe(document.body, {childList: true, subtree: true});
};
