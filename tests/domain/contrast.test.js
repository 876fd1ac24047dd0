import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BOARD_COLORS, BOARD_STATUS_COLORS } from '../../lib/design/boardColors.js';
import { PALETTES } from '../../lib/design/colors.js';
import { getContrastRatio, MIN_CONTRAST_RATIO } from '../support/accessibility.js';

function parseHexColor(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16));
}

function listLowContrastPairs(textColors, backgroundColors) {
  return textColors
    .flatMap((textColor) => backgroundColors.map((backgroundColor) => [textColor, backgroundColor]))
    .filter((pair) => getContrastRatio(...pair.map(parseHexColor)) < MIN_CONTRAST_RATIO);
}

test('the limit of 4.5:1 on white lies between #767676 and #777777', () => {
  assert.deepEqual(listLowContrastPairs(['#767676', '#777777'], ['#FFFFFF']), [['#777777', '#FFFFFF']]);
});

for (const [scheme, { colors, tones }] of Object.entries(PALETTES)) {
  const toneList = Object.values(tones);

  test(`every text colour reaches 4.5:1 on every surface and tint of the ${scheme} scheme`, () => {
    const textColors = [colors.text, colors.secondaryText, ...toneList.map((tone) => tone.textColor)];
    const surfaces = [colors.background, colors.card, colors.raised, colors.secondaryBackground];
    const tints = toneList.map((tone) => tone.backgroundColor);
    assert.deepEqual(listLowContrastPairs(textColors, [...surfaces, ...tints]), []);
  });

  test(`text reaches 4.5:1 on the brand colour of the ${scheme} scheme`, () => {
    assert.deepEqual(listLowContrastPairs([colors.onBrand], [colors.brand]), []);
  });

  test(`text reaches 4.5:1 on an unread count and a chosen day in the ${scheme} scheme`, () => {
    assert.deepEqual(listLowContrastPairs([colors.onSolid], [colors.unread, colors.chosen, colors.chosenPartial]), []);
  });
}

test('every text colour reaches 4.5:1 on every surface of the board', () => {
  const { panel, tile, ownRow, digit, text, secondaryText } = BOARD_COLORS;
  const textColors = [digit, text, secondaryText, ...Object.values(BOARD_STATUS_COLORS)];
  assert.deepEqual(listLowContrastPairs(textColors, [panel, tile, ownRow]), []);
});
