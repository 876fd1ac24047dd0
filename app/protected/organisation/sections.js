import { BoardSection } from './board/BoardSection.js';
import { InvoicesSection } from './invoices/InvoicesSection.js';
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
