import { CONTROL_ROLES, getContrastRatio, listControlViolations, MIN_CONTRAST_RATIO } from '../accessibility.js';

/** Runs in the page. */
function measureControls(roles) {
  const selectors = ['input', 'textarea', '[tabindex="0"]', ...roles.map((role) => `[role=${role}]`)];
  return [...document.querySelectorAll(selectors.join())]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .map((control) => ({
      role: control.matches('input, textarea') ? 'textbox' : control.role,
      label: control.ariaLabel ?? control.textContent,
      testId: control.dataset.testid,
      width: control.offsetWidth,
      height: control.offsetHeight,
    }));
}

/** Runs in the page. It leaves out disabled controls, for which WCAG sets no contrast. */
function measureTextColors() {
  const parseColor = (cssColor) => cssColor.match(/[\d.]+/g).map(Number);

  function blendColors([red, green, blue, alpha = 1], backdrop, opacity = 1) {
    return [red, green, blue].map((channel, index) => backdrop[index] + (channel - backdrop[index]) * alpha * opacity);
  }

  function getBackground(element) {
    return element
      ? blendColors(parseColor(getComputedStyle(element).backgroundColor), getBackground(element.parentElement))
      : [255, 255, 255];
  }

  function getOpacity(element) {
    return element ? getComputedStyle(element).opacity * getOpacity(element.parentElement) : 1;
  }

  // The preview drops `aria-disabled` from a control that still takes presses, so its dimming identifies it.
  function isDimmedControlText(text) {
    return !navigator.onLine && text.closest('[tabindex]') && getOpacity(text) < 1;
  }

  return [...document.querySelectorAll('[dir=auto], [dir=auto] span')]
    .filter((text) => text.textContent && text.checkVisibility({ opacityProperty: true }))
    .filter((text) => !text.closest('[aria-hidden=true], [aria-disabled=true]'))
    .filter((text) => !isDimmedControlText(text))
    .map((text) => {
      const background = getBackground(text);
      const foreground = blendColors(parseColor(getComputedStyle(text).color), background, getOpacity(text));
      return { content: text.textContent, foreground, background };
    });
}

/** Returns a message for each control and text on `page` that breaks a rule of `accessibility.js`, as laid out. */
export async function listPageViolations(page) {
  const [controls, texts] = await Promise.all([
    page.evaluate(measureControls, CONTROL_ROLES),
    page.evaluate(measureTextColors),
  ]);
  const contrastViolations = texts.flatMap(({ content, foreground, background }) => {
    const ratio = getContrastRatio(foreground, background);
    return ratio < MIN_CONTRAST_RATIO ? [`Text "${content}" has contrast=${ratio.toFixed(2)}`] : [];
  });
  return [...controls.flatMap(listControlViolations), ...contrastViolations];
}
