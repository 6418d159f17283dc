import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

export const seriousAxeProblems = async (page: Page) => {
  // The other mode opens a second tab for each look, to join frames of other origins.
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(
        ({html, failureSummary}) => `${id}: ${html}\n${failureSummary}`,
      ),
    );
};

/**
 * Texts that pass the window's side or a box that hides them, and fixed labels
 * that end in an ellipsis. What people typed may be shortened on purpose.
 */
export const clippedTexts = (page: Page, fixedLabels: string[] = []) =>
  page.evaluate(labels => {
    const SLACK = 2;

    const isShortened = (element: Element) => {
      const {textOverflow, webkitLineClamp} = getComputedStyle(element);
      return (
        (textOverflow === 'ellipsis' &&
          element.scrollWidth > element.clientWidth) ||
        (webkitLineClamp !== 'none' &&
          element.scrollHeight > element.clientHeight + SLACK)
      );
    };

    const isCut = (text: Node) => {
      const range = new Range();
      range.selectNode(text);
      const {left, right, top, bottom} = range.getBoundingClientRect();
      let scrolls = false;
      for (let box = text.parentElement; box; box = box.parentElement) {
        if (isShortened(box)) {
          return labels.includes(box.textContent);
        }
        const {overflowX, overflowY} = getComputedStyle(box);
        const edge = box.getBoundingClientRect();
        const sideways = Math.max(edge.left - left, right - edge.right);
        const upOrDown = Math.max(edge.top - top, bottom - edge.bottom);
        scrolls ||= overflowY === 'auto' || overflowY === 'scroll';
        if (
          (overflowX !== 'visible' && sideways > SLACK) ||
          (overflowY === 'hidden' && !scrolls && upOrDown > SLACK)
        ) {
          return true;
        }
      }
      return right > window.innerWidth;
    };

    return [
      ...document.querySelectorAll(
        // A chip is in view, though hidden in favour of its target's label.
        'body :not(textarea, [aria-hidden="true"]:not([data-testid="chip-container"]) *)',
      ),
    ]
      .filter(element => element.checkVisibility({opacityProperty: true}))
      .flatMap(element => [...element.childNodes])
      .filter(node => node instanceof Text && node.data.trim() !== '')
      .filter(isCut)
      .map(text => text.textContent);
  }, fixedLabels);
