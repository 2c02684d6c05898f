// These functions run in the page.

export function listSmallTargets() {
  return [
    ...document.querySelectorAll('[role=button], [role=radio], [role=switch], [role=tab], input'),
  ]
    .filter(
      (element) =>
        element.checkVisibility() && Math.min(element.offsetWidth, element.offsetHeight) < 44,
    )
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** Lists text that runs past a side of the screen, outside a sideways scroller. */
export function listClippedText() {
  const isInScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !isInScroller(element);
    })
    .map((element) => element.textContent);
}

/** A browser has no system font scale, so this applies 200% with the caps that the app sets on phones. */
export function enlargeText() {
  const scalesBySize = { 38: 1, 28: 1.2, 24: 1.4, 18: 1.5, 17: 1.3 };
  for (const element of document.querySelectorAll('[dir=auto]:not([data-enlarged])')) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const isCapped = element.closest('[role=tab], [role=button][aria-label]');
    const scale = element.closest('[aria-hidden=true]')
      ? 1
      : (scalesBySize[parseFloat(fontSize)] ?? (isCapped ? 1.2 : 2));
    if (scale === 1) continue;
    Object.assign(element.style, {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    });
    element.dataset.enlarged = 'true';
  }
}
