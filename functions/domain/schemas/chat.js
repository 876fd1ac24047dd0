import { object } from 'yup';

import { idSchema, makeOptional } from './fields.js';

export const openThreadSchema = object({ userId: idSchema, shiftId: makeOptional(idSchema) });

export const markThreadReadSchema = object({ threadId: idSchema });
