// Derives the states of a screen or sheet from its scene, by changing only what the network does.
import { expect } from '@playwright/test';

const SAMPLE_VALUES_BY_SELECTOR = {
  '[inputmode=email]': 'collega@example.com',
  textarea: 'Zoals we aan de telefoon bespraken.',
};

function getRetryButton(page) {
  return page.getByRole('button', { name: 'Opnieuw proberen' }).last();
}

export function getSkeleton(page) {
  return page.getByRole('progressbar', { name: 'Bezig met laden' });
}

async function setOnline({ page, network }, isOnline) {
  await network.setOnline(isOnline);
  await expect(
    page
      .getByText(/^Je bent offline/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible({ visible: !isOnline });
}

export async function captureOfflineState(preview, name) {
  await setOnline(preview, false);
  await preview.captureVariants(`${name}-offline`);
  await setOnline(preview, true);
}

/** Starts the app once more, and captures it loading, failed and, if `path` holds an id, denied. */
export async function captureReadStates(preview, name, { userId, path, faultsSession }) {
  const { page, network } = preview;
  await preview.openApp({ userId, path, faultsSession, readFault: 'pending' });
  // The screen that shows while the account loads has a skeleton too, but no button.
  if (!faultsSession) {
    await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeVisible();
  }
  await preview.waitUntilStable();
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await preview.captureVariants(`${name}-loading`);

  await network.setReadFault('failed');
  // Reconnecting makes Firestore send its pending listeners again.
  await setOnline(preview, false);
  await network.setOnline(true);
  await expect(getRetryButton(page)).toBeVisible();
  await preview.captureVariants(`${name}-error`);

  if (path.includes('/')) {
    await network.setReadFault('denied');
    // Not `click()`, which would wait forever if an automatic retry has already removed the button.
    await getRetryButton(page).evaluateAll(([button]) => button?.click());
    await expect(page.getByRole('heading', { name: 'Laden is niet gelukt' }).or(getSkeleton(page))).toHaveCount(0);
    await preview.captureVariants(`${name}-denied`);
  }
}

/** Presses `button`, and returns whether it starts saving instead of showing a field's error. */
async function submitForm(page, button) {
  const spinner = button.getByRole('progressbar', { includeHidden: true });
  await button.click();
  await expect(spinner.or(page.getByTestId('field-error')).first()).toBeVisible();
  return spinner.isVisible();
}

/** Fills in the empty fields that accept any address or any prose, and returns whether that clears every error. */
async function completeForm({ page, waitUntilStable }) {
  for (const [selector, value] of Object.entries(SAMPLE_VALUES_BY_SELECTOR)) {
    const field = page.getByRole('textbox').and(page.locator(selector)).first();
    if ((await field.isVisible()) && (await field.inputValue()) === '') {
      await field.fill(value);
    }
  }
  await waitUntilStable();
  return page.getByTestId('field-error').first().isHidden();
}

/**
 * If the scene shows an enabled `SubmitButton`, captures its field errors, if any, then saving, a failed save and done.
 * Only a callable can be answered without storing anything, so a direct Firestore write has no done state.
 */
export async function captureWriteStates(preview, name) {
  const { page, network } = preview;
  const button = page.getByRole('button', { disabled: false }).and(page.getByTestId('submit-button')).last();
  if (!(await button.isVisible())) {
    return;
  }
  if (!(await submitForm(page, button))) {
    await preview.captureVariants(`${name}-incomplete`);
    if (!(await completeForm(preview))) {
      return;
    }
    await submitForm(page, button);
  }
  await preview.captureVariants(`${name}-saving`);

  const isCallable = network.hasPendingCallable();
  await network.setFailsWrites(true);
  await expect(getRetryButton(page)).toBeVisible();
  await preview.captureVariants(`${name}-failed`);

  if (isCallable) {
    await network.setFailsWrites(false);
    await getRetryButton(page).click();
    await expect.poll(network.hasPendingCallable).toBe(true);
    await network.resolvePendingCallable();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await preview.captureVariants(`${name}-done`);
  }
}
