import { ACCESS } from '../../domain/access.js';
import { inviteCodeSchema } from '../../domain/schemas/invites.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { limitFailedAttempts } from './limitFailedAttempts.js';
import { requireOpenInvite } from './requireOpenInvite.js';

/** Returns `{ inviterName, expiresAt }` for an open invite. The invited address stays private: codes get forwarded. */
export const validateInviteCode = defineCallable({
  access: ACCESS.anyone,
  schema: inviteCodeSchema,
  async handleRequest(context, { code }) {
    const { invite, inviter } = await limitFailedAttempts(context, () => requireOpenInvite(context, code));
    return { inviterName: inviter.name, expiresAt: invite.expiresAt };
  },
});
