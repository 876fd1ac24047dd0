import { BoardSection } from './board/BoardSection.js';
import { InvoicesSection } from './InvoicesSection.js';
import { MembersSection } from './MembersSection.js';
import { OfferSection } from './offer/OfferSection.js';
import { ReregistrationSection } from './reregistration/ReregistrationSection.js';
import { RosterSection } from './roster/RosterSection.js';

/** The hub's sections in chip order. Each component receives `organisation` and `membership`. */
export const HUB_SECTIONS = {
  board: BoardSection,
  offer: OfferSection,
  roster: RosterSection,
  invoices: InvoicesSection,
  reregistration: ReregistrationSection,
  members: MembersSection,
};

const GP_SECTION_NAMES = ['invoices', 'reregistration'];

/** Staff work no shifts, so they have no invoices or hours of their own. */
export function listSectionNames(membership) {
  return Object.keys(HUB_SECTIONS).filter(
    (name) => membership.userRole !== 'staff' || !GP_SECTION_NAMES.includes(name),
  );
}
