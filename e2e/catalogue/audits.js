import axe from 'axe-core';
import { sizes } from '../../src/theme/metrics';

const CONTROL_SELECTOR = 'button, input, textarea, [tabindex="0"]';

/** Returns the serious and critical violations of axe-core's default rules. */
export const findAxeViolations = async page => {
  if (await page.evaluate(() => !window.axe)) {
    await page.addScriptTag({ content: axe.source });
  }
  const violations = await page.evaluate(async () => {
    const results = await window.axe.run({ resultTypes: ['violations'] });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
};

/** Runs in the page. */
const describeControls = (elements, targetSize) => {
  const root = document.querySelector('[role=dialog]') ?? document.body;

  // Unlike scrollIntoView, this leaves alone the containers that a user cannot scroll.
  const scrollToCenter = (element, container = element.parentElement) => {
    if (!container) {
      return;
    }
    const box = element.getBoundingClientRect();
    const frame = container.getBoundingClientRect();
    const { overflowX, overflowY } = getComputedStyle(container);
    if (overflowX === 'auto') {
      container.scrollLeft += box.x - frame.x + (box.width - frame.width) / 2;
    }
    if (overflowY === 'auto') {
      container.scrollTop += box.y - frame.y + (box.height - frame.height) / 2;
    }
    scrollToCenter(element, container.parentElement);
  };

  const isReachable = element => {
    scrollToCenter(element);
    // Hit testing would skip a disabled control.
    element.style.setProperty('pointer-events', 'auto', 'important');
    const { x, y, width, height, right } = element.getBoundingClientRect();
    const radius = Math.min(targetSize, height) / 2 - 2;
    const isUncovered = [-radius, radius].every(offset =>
      element.contains(
        document.elementFromPoint(x + width / 2, y + height / 2 + offset),
      ),
    );
    return isUncovered && x >= 0 && right <= window.innerWidth;
  };

  return elements
    .filter(
      element =>
        root.contains(element) &&
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true]'),
    )
    .map(element => ({
      role: element.role ?? (element.matches('div') ? null : element.localName),
      name: element.ariaLabel ?? element.innerText,
      width: element.offsetWidth,
      height: element.offsetHeight,
      isReachable: isReachable(element),
    }));
};

const listControls = page =>
  page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(describeControls, sizes.touchTarget);

/** An icon is a private-use character, so it does not count as a name. */
const isControlComplete = ({ role, name, width, height }) =>
  Boolean(role) &&
  /[\p{L}\p{N}]/u.test(name) &&
  Math.min(width, height) >= sizes.touchTarget;

/** Returns the controls that lack a role, a name or the minimum target size. */
export const findIncompleteControls = async page =>
  (await listControls(page)).filter(control => !isControlComplete(control));

/** Returns the controls that no scrolling brings into view. */
export const findUnreachableControls = async page =>
  (await listControls(page)).filter(control => !control.isReachable);

/** Returns the words that break across lines. Only an email address or a hyphen may break. */
export const findSplitWords = page =>
  page.evaluate(() => {
    const root = document.querySelector('[role=dialog]') ?? document.body;
    const isSplit = (node, { 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = Array.from(range.getClientRects(), box => box.top);
      return new Set(lineTops).size > 1;
    };

    return Array.from(root.querySelectorAll('*'))
      .filter(element => element.checkVisibility({ visibilityProperty: true }))
      .flatMap(element => Array.from(element.childNodes))
      .filter(node => node instanceof Text && !node.data.includes('@'))
      .flatMap(node =>
        Array.from(node.data.matchAll(/[\p{L}\p{N}]+/gu))
          .filter(match => isSplit(node, match))
          .map(([word]) => word),
      );
  });
