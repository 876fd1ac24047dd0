import { object, string } from 'yup';

import { INVITE_CODE_LENGTH, parseInviteCode } from '../invites.js';
import { emailSchema } from './fields.js';

export const CODE_LENGTH_ERROR = { reason: 'INVITE_CODE_MALFORMED', length: INVITE_CODE_LENGTH };

export const createInviteSchema = object({ email: emailSchema });

export const inviteCodeSchema = object({
  code: string()
    .transform((text) => text && parseInviteCode(text))
    .min(INVITE_CODE_LENGTH, CODE_LENGTH_ERROR)
    .max(INVITE_CODE_LENGTH, CODE_LENGTH_ERROR)
    .required(CODE_LENGTH_ERROR),
});
