import matching from './matching.json' with { type: 'json' };

export const DUTCH_BUNDLES = [matching];
