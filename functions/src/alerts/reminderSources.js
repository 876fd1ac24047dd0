// A source has `buildQuery(firestore, today)`, and `buildReminders(records, firestore)` for one page of its results.
// A reminder's `id` names its subject, so a later run finds it stored and does not send it again.
import { removeDuplicates } from '../../domain/arrays.js';
import { addDaysToDate } from '../../domain/dates.js';
import { EXPIRY_WARNING_DAYS } from '../../domain/documents.js';
import { getRecordsByIds } from '../infrastructure/records.js';

const OPEN_SHIFT_NOTICE_DAYS = 3;

function buildDayQuery(collection, status, date) {
  return collection.where('status', '==', status).where('date', '==', date);
}

function buildShiftReminder({ id, date, start, end }, { userId, practiceName, ...fields }) {
  const parameters = { practiceName, date, start, end };
  return { id: `tomorrow_${id}_${date}_${userId}`, userId, kind: 'shift_reminder', parameters, ...fields };
}

const matchedShifts = {
  buildQuery: (firestore, today) => buildDayQuery(firestore.collection('shifts'), 'filled', addDaysToDate(today, 1)),
  // An organisation's shift is left out, because its roster entry stands for the same work.
  buildReminders: (shifts) =>
    shifts
      .filter((shift) => !shift.rosterEntryId)
      .map((shift) =>
        buildShiftReminder(shift, {
          userId: shift.matchedUserId,
          practiceName: shift.practiceName,
          shiftId: shift.id,
          path: `shifts/${shift.id}`,
        }),
      ),
};

const rosterEntries = {
  buildQuery: (firestore, today) =>
    buildDayQuery(firestore.collection('rosterEntries'), 'published', addDaysToDate(today, 1)),
  buildReminders: async (entries, firestore) => {
    const assignedEntries = entries.filter((entry) => entry.userId);
    const orgIds = removeDuplicates(assignedEntries.map((entry) => entry.orgId));
    const organisations = await getRecordsByIds(firestore.collection('organisations'), orgIds);
    return assignedEntries.map((entry) =>
      buildShiftReminder(entry, {
        userId: entry.userId,
        practiceName: organisations[orgIds.indexOf(entry.orgId)].name,
        path: `organisation?orgId=${entry.orgId}&section=roster`,
      }),
    );
  },
};

const openShifts = {
  buildQuery: (firestore, today) =>
    buildDayQuery(firestore.collection('shifts'), 'open', addDaysToDate(today, OPEN_SHIFT_NOTICE_DAYS)),
  // The shifts of one series on one date share a reminder.
  buildReminders: (shifts) =>
    shifts.map(({ id, seriesId, posterId, date, responseCount }) => ({
      id: `open_${seriesId ?? id}_${date}_${posterId}`,
      userId: posterId,
      kind: 'open_shift_reminder',
      shiftId: id,
      path: responseCount > 0 ? `shifts/${id}/responses` : `shifts/${id}/locums`,
      parameters: { date, count: responseCount },
    })),
};

const expiringDocuments = {
  buildQuery: (firestore, today) =>
    firestore
      .collection('documents')
      .where('expiresOn', '>=', today)
      .where('expiresOn', '<=', addDaysToDate(today, EXPIRY_WARNING_DAYS)),
  buildReminders: (documents) =>
    documents.map(({ id, userId, title, expiresOn }) => ({
      id: `expiry_${id}_${expiresOn}`,
      userId,
      kind: 'document_reminder',
      path: 'documents',
      parameters: { documentTitle: title, date: expiresOn },
    })),
};

export const REMINDER_SOURCES = [matchedShifts, rosterEntries, openShifts, expiringDocuments];
