interface ScalingProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
  adjustsFontSizeToFit?: boolean;
}

interface Fiber {
  return: Fiber | null;
  type?: { displayName?: string };
  memoizedProps: ScalingProps;
}

/**
 * Sizes every `Text` and `TextInput` as a phone with `fontScale` does, because react-native-web
 * ignores their scaling props. Returns whether it resized any. It is serialized and runs in the page.
 */
export function scaleText(fontScale: number) {
  /** react-native-web does not forward the props to the DOM, so they are read from React's tree. */
  function getScalingProps(element: HTMLElement) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$'));
    let fiber: Fiber | null = fiberKey ? Reflect.get(element, fiberKey) : null;
    while (fiber && !['Text', 'TextInput'].includes(fiber.type?.displayName ?? '')) {
      fiber = fiber.return;
    }
    return fiber?.memoizedProps;
  }

  function getScale({ allowFontScaling = true, maxFontSizeMultiplier }: ScalingProps) {
    return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale) : 1;
  }

  const styleSheet = new CSSStyleSheet();
  document.adoptedStyleSheets = [styleSheet];
  const texts = [...document.querySelectorAll<HTMLElement>('[dir], [dir] span, input, textarea')]
    .map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, index, fontSize, lineHeight, props: getScalingProps(element) };
    })
    .filter(({ props }) => props);

  function resizeText(text: (typeof texts)[number], scale: number) {
    if (scale === 1 && fontScale === 1) return;
    text.element.dataset.textIndex = String(text.index);
    // The browser drops the second declaration when `lineHeight` is `normal`.
    styleSheet.insertRule(
      `[data-text-index="${text.index}"] {
        font-size: calc(${text.fontSize} * ${scale}) !important;
        line-height: calc(${text.lineHeight} * ${scale}) !important;
      }`,
      styleSheet.cssRules.length,
    );
  }

  texts.forEach(({ element }) => delete element.dataset.textIndex);
  texts.forEach(text => resizeText(text, getScale(text.props!)));
  for (const text of texts.filter(({ props }) => props!.adjustsFontSizeToFit)) {
    const { clientWidth, scrollWidth } = text.element;
    if (scrollWidth <= clientWidth) continue;
    resizeText(text, (getScale(text.props!) * (clientWidth - 1)) / scrollWidth);
  }
  return styleSheet.cssRules.length > 0;
}
