import { array, boolean, object, string } from 'yup';

import { removeDuplicates } from '../arrays.js';
import { MAX_INVOICE_LINE_COUNT, MAX_NAME_LENGTH } from '../limits.js';
import { createHoursSchema, rateCentsSchema } from './amounts.js';
import {
  createIdListSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  makeOptional,
} from './fields.js';

const MAX_LINE_HOURS = 31 * 24;
const MAX_RUN_INVOICE_COUNT = 500;
// Keeps a run, which is one transaction, well under Firestore's size limit.
const MAX_RUN_LINE_COUNT = 2500;

function hasUniqueValues(items, field) {
  const values = (items ?? []).map((item) => item?.[field]).filter(Boolean);
  return removeDuplicates(values).length === values.length;
}

export const invoiceLineSchema = object({
  description: createTextSchema(MAX_NAME_LENGTH),
  hours: createHoursSchema(MAX_LINE_HOURS).moreThan(0, 'HOURS_NOT_POSITIVE'),
  rateCents: rateCentsSchema,
});

/** The form of a hand-written invoice. Its lines were validated one by one. */
export const newInvoiceSchema = object({
  userId: idSchema,
  periodFrom: dateSchema,
  periodTo: dateSchema.test('order', 'DATE_RANGE_REVERSED', (date, { parent }) => !date || date >= parent.periodFrom),
  lines: array().min(1, 'INVOICE_LINES_REQUIRED').max(MAX_INVOICE_LINE_COUNT).required(),
});

const invoiceDraftSchema = newInvoiceSchema.shape({
  lines: newInvoiceSchema.fields.lines
    .of(invoiceLineSchema.shape({ rosterEntryId: makeOptional(idSchema) }))
    .test('unique', 'VALUE_INVALID', (lines) => hasUniqueValues(lines, 'rosterEntryId')),
});

export const issueInvoicesSchema = object({
  orgId: idSchema,
  invoices: array(invoiceDraftSchema)
    .min(1)
    .max(MAX_RUN_INVOICE_COUNT)
    .test('unique', 'VALUE_INVALID', (drafts) => hasUniqueValues(drafts, 'userId'))
    .test(
      'lineCount',
      'INVOICE_RUN_TOO_LARGE',
      (drafts) => !drafts || drafts.flatMap((draft) => draft?.lines).length <= MAX_RUN_LINE_COUNT,
    )
    .required(),
});

export const listInvoiceProposalsSchema = object({
  orgId: idSchema,
  month: string()
    .max('YYYY-MM'.length)
    .matches(/^2\d{3}-(0[1-9]|1[0-2])$/)
    .required(),
});

export const markInvoicesPaidSchema = object({
  orgId: idSchema,
  invoiceIds: createIdListSchema(MAX_RUN_INVOICE_COUNT),
  isPaid: boolean().default(true),
});

export const creditInvoiceSchema = object({
  orgId: idSchema,
  invoiceId: idSchema,
  reason: createOptionalTextSchema(MAX_NAME_LENGTH),
});

export const getInvoicePdfSchema = object({ invoiceId: idSchema });
