import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { formatDate } from '../../../lib/format/dates.js';
import { listRenderedControlViolations } from './controlAudit.js';

let tapCount = 0;

/** Waits for the control with `role` and accessible `name`, audits every rendered control, and taps it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  expect(listRenderedControlViolations()).toEqual([]);
  fireEvent.press(control);
  tapCount += 1;
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl('tab', name);
}

/** Returns the number of taps that `performSteps` takes. */
export async function countTaps(performSteps) {
  const initialCount = tapCount;
  await performSteps();
  return tapCount - initialCount;
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Sets the `TimeField` or `DateField` with `label`. Only iOS has a button to confirm. */
export async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label},`));
  fireEvent.changeText(await screen.findByTestId('dateTimePicker'), value);
  if (screen.queryByTestId('dateTimePicker')) {
    await pressButton('Klaar');
  }
}

/** Taps `date` in the `MonthCalendar`, paging forward to its month first. */
export async function pressCalendarDate(date) {
  const name = new RegExp(`^${formatDate(date, 'longDate')}`);
  await screen.findByLabelText('Volgende maand');
  while (!screen.queryByLabelText(name)) {
    await pressButton('Volgende maand');
  }
  await pressButton(name);
}

export function waitUntilTextIsGone(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
