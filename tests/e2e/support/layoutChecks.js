// These functions run in the page, so each must be self-contained.

/** Returns the names of visible controls under 44 px in either dimension. */
const findSmallTargets = () =>
  [
    ...document.querySelectorAll(
      'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]',
    ),
  ]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 44)
    .map((element) => element.ariaLabel ?? element.textContent);

/** Scales all text that has not been scaled yet, as the system font scale does on a phone. */
const scaleText = (fontScale) => {
  const elements = [...document.querySelectorAll('[dir]:not([data-scaled], [aria-hidden=true])')];
  const metrics = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of metrics) {
    element.dataset.scaled = 'true';
    element.style.fontSize = `${fontSize * fontScale}px`;
    element.style.lineHeight = `${lineHeight * fontScale}px`;
  }
};

/** Returns visible text that overflows its box, or the window outside a horizontal scroller. */
const findClippedText = () =>
  [...document.querySelectorAll('div[dir], h1, h2')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => {
      const isInScroller = element.closest('[role=radiogroup], [role=tablist]');
      const isOffScreen =
        !isInScroller && element.getBoundingClientRect().right > window.innerWidth;
      return isOffScreen || element.scrollWidth > element.clientWidth;
    })
    .map((element) => element.textContent);

module.exports = { findClippedText, findSmallTargets, scaleText };
