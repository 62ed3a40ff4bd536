import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const TEXT_ELEMENT_SELECTOR = '[dir=auto], [dir=auto] span';
const FONT_SIZE_STEP = 0.5;
/** Fabric's lower bound for `adjustsFontSizeToFit`. */
const MIN_FITTED_FONT_SIZE = 4;

interface Fiber {
  type: unknown;
  memoizedProps: TextProps;
  return: Fiber | null;
}

/**
 * The props of the `Text` or `TextInput` that rendered `element`, over those of any enclosing
 * `Text`. They are read from React's tree, since react-native-web drops the scaling props.
 */
function readTextProps(element: HTMLElement): TextProps {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  if (!fiberEntry) {
    throw new Error(`No __reactFiber property on element <${element.localName}>`);
  }
  let props: TextProps = {};
  for (let fiber = fiberEntry[1] as Fiber | null; fiber; fiber = fiber.return) {
    if (fiber.type === Text || fiber.type === TextInput) {
      props = { ...fiber.memoizedProps, ...props };
    }
  }
  return props;
}

function scaleText(element: HTMLElement, props: TextProps, fontScale: number): void {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style ?? {});
  const maxMultiplier = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  const multiplier = Math.min(fontScale, maxMultiplier ?? fontScale);
  element.style.fontSize = fontSize ? `${fontSize * multiplier}px` : '';
  element.style.lineHeight = lineHeight ? `${lineHeight * multiplier}px` : '';
}

function isTextTruncated(element: HTMLElement): boolean {
  const range = document.createRange();
  range.selectNodeContents(element);
  const textBounds = range.getBoundingClientRect();
  const elementBounds = element.getBoundingClientRect();
  return (
    textBounds.width > elementBounds.width + 0.01 || textBounds.height > elementBounds.height + 1
  );
}

function shrinkTextToFit(element: HTMLElement): void {
  let fontSize = parseFloat(element.style.fontSize);
  while (isTextTruncated(element) && fontSize > MIN_FITTED_FONT_SIZE) {
    fontSize -= FONT_SIZE_STEP;
    element.style.fontSize = `${fontSize}px`;
  }
}

/** Applies a phone's text size setting, which react-native-web does not implement. */
export function emulateFontScale(fontScale: number): void {
  const setWindowFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  const scaleAllText = (): void => {
    const texts = [...document.querySelectorAll<HTMLElement>(TEXT_ELEMENT_SELECTOR)].map(
      (element) => ({ element, props: readTextProps(element) }),
    );
    texts.forEach(({ element, props }) => scaleText(element, props, fontScale));
    texts
      .filter(({ props }) => props.adjustsFontSizeToFit)
      .forEach(({ element }) => shrinkTextToFit(element));
  };
  new MutationObserver(scaleAllText).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
  });
}
