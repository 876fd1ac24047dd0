import accounts from './accounts.json' with { type: 'json' };
import alerts from './alerts.json' with { type: 'json' };
import availability from './availability.json' with { type: 'json' };
import chat from './chat.json' with { type: 'json' };
import invoices from './invoices.json' with { type: 'json' };
import matching from './matching.json' with { type: 'json' };
import organisations from './organisations.json' with { type: 'json' };
import roster from './roster.json' with { type: 'json' };

export const ENGLISH_BUNDLES = [accounts, alerts, availability, chat, invoices, matching, organisations, roster];
