import { object, string } from 'yup';

import { emailSchema } from './fields.js';

export const signInSchema = object({ email: emailSchema, password: string().required() });

export const resetPasswordSchema = object({ email: emailSchema });
