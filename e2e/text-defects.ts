import type { Page } from '@playwright/test';

/**
 * Describes each visible text that is ellipsized, extends past an ancestor that does not scroll, or
 * wraps inside a word. The callback runs in the browser, so it declares its own helpers.
 */
export function findTextDefects(page: Page) {
  return page.locator('[dir=auto]:not(input, [aria-hidden=true] *)').evaluateAll((elements) => {
    const TOLERANCE = 1.5;

    function measureText(node: Node, startOffset?: number, endOffset?: number) {
      const range = document.createRange();
      range.selectNodeContents(node);
      if (startOffset !== undefined) {
        range.setStart(node, startOffset);
        range.setEnd(node, endOffset);
      }
      return { bounds: range.getBoundingClientRect(), lineCount: range.getClientRects().length };
    }

    function isEllipsized(element: Element) {
      const { bounds } = measureText(element);
      const { width, height } = element.getBoundingClientRect();
      return (
        getComputedStyle(element).overflow !== 'visible' &&
        (bounds.width > width + 0.1 || bounds.height > height + TOLERANCE)
      );
    }

    function overflowsAncestor(element: Element, overflowProperty, startEdge, endEdge) {
      const { bounds } = measureText(element);
      for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
        const style = getComputedStyle(ancestor);
        if (style[overflowProperty] === 'auto') {
          return false;
        }
        const ancestorBounds = ancestor.getBoundingClientRect();
        if (
          style.display !== 'contents' &&
          (bounds[startEdge] < ancestorBounds[startEdge] - TOLERANCE ||
            bounds[endEdge] > ancestorBounds[endEdge] + TOLERANCE)
        ) {
          return true;
        }
      }
      return false;
    }

    function wrapsInsideWord(element: Element) {
      return [...element.childNodes]
        .filter((node) => node instanceof Text)
        .some((node) =>
          [...node.data.matchAll(/[\p{L}\d+−]+/gu)].some(
            ({ 0: word, index }) => measureText(node, index, index + word.length).lineCount > 1,
          ),
        );
    }

    function findDefectKind(element: Element) {
      if (isEllipsized(element)) {
        return 'ellipsis';
      }
      if (
        overflowsAncestor(element, 'overflowX', 'left', 'right') ||
        overflowsAncestor(element, 'overflowY', 'top', 'bottom')
      ) {
        return 'overflow';
      }
      return wrapsInsideWord(element) ? 'wordBreak' : null;
    }

    // A preserved space at the end of a wrapped line would count in the text's bounds.
    elements.forEach((element) =>
      element.style.setProperty('white-space-collapse', 'preserve-breaks'),
    );
    return elements
      .filter((element) => element.checkVisibility() && element.textContent !== '')
      .map((element) => ({ kind: findDefectKind(element), text: element.textContent }))
      .filter(({ kind }) => kind !== null);
  });
}
