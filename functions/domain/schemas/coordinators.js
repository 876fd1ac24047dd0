import { object } from 'yup';

import { idSchema } from './fields.js';

export const listCoordinatorsSchema = object({ orgId: idSchema });

export const appointCoordinatorSchema = object({ orgId: idSchema, userId: idSchema });
