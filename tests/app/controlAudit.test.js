import { render } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { listRenderedControlViolations } from '../support/app/controlAudit.js';

const VALID_PROPS = { role: 'button', 'aria-label': 'Save', style: { width: 44, height: 44 } };

test.each([
  ['accepts a control with a role, a label and 44 points', {}, []],
  ['reports a missing role', { role: undefined }, ['Control "Save" has role=undefined']],
  ['reports a missing label', { 'aria-label': undefined }, ['A control with role=button has no label']],
  ['reports a small target', { style: { width: 44, height: 43 } }, ['Control "Save" has size=44x43']],
])('the control audit %s', (title, props, expectedViolations) => {
  render(<Pressable {...VALID_PROPS} {...props} />);

  expect(listRenderedControlViolations()).toEqual(expectedViolations);
});
