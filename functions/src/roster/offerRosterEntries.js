import { ACCESS } from '../../domain/access.js';
import { getShiftLocation } from '../../domain/organisations.js';
import { hasEnded } from '../../domain/periods.js';
import { offerRosterEntriesSchema } from '../../domain/schemas/roster.js';
import { buildShift } from '../../domain/shifts.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { assignSeries } from '../matching/operations/assignSeries.js';
import { processItems } from '../matching/processItems.js';
import { runPlanningAction } from '../matching/state/runPlanningAction.js';
import { requireMember } from '../organisations/memberships.js';
import { findEntryRefusalReason } from './rosterEntries.js';

function findOfferReason(state, entry, membership) {
  const canOffer = entry.userId ? entry.userId === membership.userId : membership.role === 'coordinator';
  if (!canOffer) {
    return 'ENTRY_NOT_OWN';
  }
  if (entry.status !== 'published') {
    return 'ENTRY_NOT_PUBLISHED';
  }
  if (hasEnded(entry, state.now)) {
    return 'SHIFT_ENDED';
  }
  return entry.isOffered ? 'ENTRY_ALREADY_OFFERED' : null;
}

function findSkipReason(state, entry, membership) {
  return findEntryRefusalReason(entry, membership.orgId) ?? findOfferReason(state, entry, membership);
}

function offerEntry(state, entry, { rateText, notes }) {
  const organisation = state.organisations.get(entry.orgId);
  const shift = state.shifts.set(
    buildShift({
      posterId: state.user.id,
      posterName: state.user.name,
      organisationId: organisation.id,
      ...getShiftLocation(organisation),
      rosterEntryId: entry.id,
      post: entry.post,
      type: entry.type,
      date: entry.date,
      start: entry.start,
      end: entry.end,
      rateText,
      notes,
      createdAt: new Date(state.now),
    }),
  );
  Object.assign(entry, { shiftId: shift.id, isOffered: true, previousUserId: null });
}

/**
 * Creates an open shift for each of the caller's own entries and, for a coordinator, each vacant one. The shifts
 * form one series, so members get one alert. Returns `{ entryIds, shiftIds, skipped }`.
 */
export const offerRosterEntries = defineCallable({
  access: ACCESS.verified,
  schema: offerRosterEntriesSchema,
  handleRequest: (context, { orgId, entryIds, ...terms }) =>
    runPlanningAction(context, async (state) => {
      const membership = await requireMember(context, orgId, state.transaction);
      await Promise.all([state.organisations.loadByIds([orgId]), state.rosterEntries.loadByIds(entryIds)]);

      const { processedIds, skipped } = processItems(entryIds, {
        findSkipReason: (id) => findSkipReason(state, state.rosterEntries.get(id), membership),
        applyChange: (id) => offerEntry(state, state.rosterEntries.get(id), terms),
      });
      const shiftIds = processedIds.map((id) => state.rosterEntries.get(id).shiftId);
      assignSeries(shiftIds.map((id) => state.shifts.get(id)));
      return { entryIds: processedIds, shiftIds, skipped };
    }),
});
