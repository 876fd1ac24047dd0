import matching from './matching.json' with { type: 'json' };

export const ENGLISH_BUNDLES = [matching];
