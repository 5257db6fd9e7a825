// Each function is serialized and runs in the page, so it cannot use anything outside its body.

/** Returns the texts and controls that cross a side of the window. */
export function findOverflowingElements() {
  const isInHorizontalScroller = (element: Element | null): boolean =>
    element !== null &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      isInHorizontalScroller(element.parentElement));
  return [...document.querySelectorAll('body [dir="auto"], input, textarea, [role="button"]')]
    .filter(element => {
      const { left, right, width } = element.getBoundingClientRect();
      const isOutside = left < -1 || right > window.innerWidth + 1;
      return width > 0 && isOutside && !isInHorizontalScroller(element.parentElement);
    })
    .map(element => element.textContent || element.getAttribute('aria-label'));
}

/** Describes each visible control that lacks a role or a name, or is under `minTargetSize`. */
export function findInaccessibleControls(minTargetSize: number) {
  const fieldSelector = 'input, textarea, select';
  const roles = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
  const roleSelectors = roles.map(role => `[role="${role}"]`);
  const controlSelector = [fieldSelector, 'a[href]', 'button', ...roleSelectors].join();
  const getLabel = (element: HTMLElement) => (element as HTMLInputElement).labels?.[0];

  /** A field takes its name from its label, never from its value or placeholder. */
  function getName(element: HTMLElement) {
    const content = element.matches(fieldSelector) ? getLabel(element) : element;
    const text = content?.innerText || content?.querySelector('img')?.alt;
    return element.getAttribute('aria-label') ?? text ?? '';
  }

  function describeDefect(element: HTMLElement) {
    const { offsetWidth: width, offsetHeight: height } = element.closest('label') ?? element;
    const name = getName(element);
    const markup = element.outerHTML.slice(0, 200);
    if (!element.matches(controlSelector)) return `no role: ${markup}`;
    // An icon font's glyph is not a name.
    if (!/[\p{L}\p{N}]/u.test(name)) return `no name: ${markup}`;
    // WCAG 2.5.5 exempts a link inside a sentence.
    const isInline = element.matches('a') && getComputedStyle(element).display === 'inline';
    const isSmall = !isInline && Math.min(width, height) < minTargetSize;
    return isSmall ? `${width} x ${height} target: ${name}` : [];
  }

  return [...document.querySelectorAll<HTMLElement>(`${controlSelector}, [tabindex="0"]`)]
    .filter(element => element.offsetHeight > 0 && element.checkVisibility())
    .filter(element => !element.closest('[aria-hidden="true"], #device-output'))
    .flatMap(describeDefect);
}
