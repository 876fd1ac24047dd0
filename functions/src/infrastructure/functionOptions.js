import { FUNCTIONS_REGION } from '../../domain/region.js';

/** The loaded code takes 100 MiB, which leaves too little of the default 256 for an instance's 80 requests. */
export const DEFAULT_FUNCTION_OPTIONS = { region: FUNCTIONS_REGION, memory: '512MiB' };
