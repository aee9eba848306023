import type {Page} from 'playwright-core';
import {lasting} from './eventually';

/** Runs in the page, so it can use nothing from around it. */
const findFaults = () => {
  const CONTROLS =
    'button, input, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';
  /** Words and numbers that are short enough for any line. */
  const WORDS = /(?<!\S)[\w:;.,]{2,14}(?!\S)/g;
  const TOUCH_SIZE = 44;
  const SLACK = 1;
  const root = [
    ...document.querySelectorAll(
      '[data-front], body > :not(#root) [aria-modal]',
    ),
  ].at(-1)!;
  const faults: string[] = [];

  /** Cut off by a box that no scrolling moves it into. */
  const isCutOff = (element: Element, axis: 'X' | 'Y') => {
    const [start, end] =
      axis === 'X'
        ? (['left', 'right'] as const)
        : (['top', 'bottom'] as const);
    let inner = element.getBoundingClientRect();
    for (let box = element.parentElement; box; box = box.parentElement) {
      const overflow = getComputedStyle(box)[`overflow${axis}`];
      const outer = box.getBoundingClientRect();
      if (overflow === 'auto') {
        inner = outer;
        if (outer[end] - outer[start] < TOUCH_SIZE) {
          return true;
        }
      } else if (
        overflow !== 'visible' &&
        (inner[start] < outer[start] - SLACK || inner[end] > outer[end] + SLACK)
      ) {
        return true;
      }
    }
    return false;
  };
  const checkEdges = (element: Element, name: string | null) => {
    if (isCutOff(element, 'X') || isCutOff(element, 'Y')) {
      faults.push(`"${name}" is cut off`);
    }
  };

  for (const control of root.querySelectorAll(CONTROLS)) {
    const {width, height} = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (control.checkVisibility()) {
      checkEdges(control, name);
      if (Math.round(Math.min(width, height)) < TOUCH_SIZE) {
        faults.push(`"${name}" is ${width} × ${height}`);
      }
    }
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode as Text;
    const holder = text.parentElement!;
    if (holder.closest('svg') || !holder.checkVisibility()) {
      continue;
    }
    checkEdges(holder, text.data);
    for (const {0: word, index} of text.data.matchAll(WORDS)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (new Set([...range.getClientRects()].map(({y}) => y)).size > 1) {
        faults.push(`"${word}" is broken over two lines`);
      }
    }
  }
  return faults;
};

/** Small targets, and whatever is cut off or broken, on what is in front. */
export const layoutFaults = (page: Page) =>
  lasting(() => page.evaluate(findFaults));
