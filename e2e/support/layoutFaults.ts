/** Runs in the page, so it uses no import. Returns one description per fault on the top screen or modal. */
export function findLayoutFaults(): string[] {
  const MIN_TARGET_SIZE = 48;
  /** A longer word, such as an e-mail address, may not fit on any line. */
  const MAX_UNBROKEN_WORD_LENGTH = 24;
  const CONTROL_SELECTOR =
    '[role=button], [role=radio], [role=tab], [role=switch], [role=checkbox], input, textarea';
  const SPACED_SCRIPT_WORD =
    /[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Devanagari}\p{sc=Bengali}]{2,}/gu;

  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;

  function findElements(selector: string): Element[] {
    return [...root.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  }

  function getControlFaults(control: Element): string[] {
    const name = control.ariaLabel ?? control.textContent;
    const { offsetWidth, offsetHeight } = control as HTMLElement;
    if (!name) return [`unnamed control: ${control.outerHTML.slice(0, 80)}`];
    if (Math.min(offsetWidth, offsetHeight) >= MIN_TARGET_SIZE) return [];
    return [`target of ${offsetWidth} × ${offsetHeight}: ${name}`];
  }

  function isInHorizontalScrollView(element: Element | null): boolean {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScrollView(element.parentElement)
    );
  }

  function findBrokenWords(textNode: Node): string[] {
    return [...(textNode.nodeValue ?? '').matchAll(SPACED_SCRIPT_WORD)].flatMap(
      ({ 0: word, index }) => {
        const range = new Range();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        const lineTops = new Set(
          [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top),
        );
        const followsSoftHyphen = textNode.nodeValue?.[index - 1] === '\u00ad';
        return lineTops.size > 1 && word.length <= MAX_UNBROKEN_WORD_LENGTH && !followsSoftHyphen
          ? [word]
          : [];
      },
    );
  }

  function getTextFaults(element: Element): string[] {
    const { left, right } = element.getBoundingClientRect();
    const { lineHeight, overflowX } = getComputedStyle(element);
    const hiddenHeight = element.scrollHeight - element.clientHeight;
    const isClipped =
      element.scrollWidth > element.clientWidth + 1 ||
      (overflowX !== 'visible' && hiddenHeight > parseFloat(lineHeight) / 2);
    const isOffScreen = (left < -1 || right > innerWidth + 1) && !isInHorizontalScrollView(element);
    if (isClipped || isOffScreen) return [`clipped text: ${element.textContent}`];
    return [...element.childNodes].flatMap(findBrokenWords).map((word) => `broken word: ${word}`);
  }

  return [
    ...findElements(CONTROL_SELECTOR).flatMap(getControlFaults),
    ...findElements('[dir=auto]:not(input, textarea)').flatMap(getTextFaults),
  ];
}
