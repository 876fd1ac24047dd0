import { buildReregForm, getReregFormId, listFormYears } from '../../functions/domain/reregistration.js';

export const LAST_YEAR = listFormYears(Date.now())[1];

export const FORM_ANSWERS = {
  standbyHours: 24,
  trainingHours: 7.5,
  hasPeerReview: true,
  remarks: null,
  isDeclared: true,
};

/** Returns a complete draft for last year with its `id`, unless `fields` say otherwise. */
export function buildFormRecord(organisation, user, fields = {}) {
  const form = buildReregForm({
    orgId: organisation.id,
    user,
    year: LAST_YEAR,
    hoursWorked: 120,
    answers: FORM_ANSWERS,
    ...fields,
  });
  return { id: getReregFormId(form), ...form };
}
