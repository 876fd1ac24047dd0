import { execFileSync } from 'node:child_process';

import { findSourceMatches } from '../sources.js';

/** These only give other sheets their layout, and never open by themselves. */
const BASE_SHEET_NAMES = [
  'BulkConfirmSheet',
  'ConfirmSheet',
  'ExplanationSheet',
  'OfferEntriesSheet',
  'PersonPickerSheet',
  'SaveSheet',
];

export const ROUTE_NAMES = findSourceMatches(['app'], /'(\w+)',\s*(?:component: )?\w+Screen\b/g);

const SHEET_NAMES = findSourceMatches(['app', 'components'], /function ([A-Z]\w*Sheet)\(/g).filter(
  (name) => !BASE_SHEET_NAMES.includes(name),
);

/** Asks Playwright, because scene files build some names in loops. */
export function listSceneNames() {
  const listing = execFileSync('playwright', ['test', '--project=screenshots', '--list'], { encoding: 'utf8' });
  return [...listing.matchAll(/› ([\w-]+)$/gm)].map((match) => match[1]);
}

/** Returns the routes and sheets that none of `sceneNames` is named after. */
export function listMissingScenes(sceneNames) {
  return [...ROUTE_NAMES, ...SHEET_NAMES].filter((name) => !sceneNames.includes(name));
}
