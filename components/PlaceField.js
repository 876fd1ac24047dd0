import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resolvePlace, startsWithPostcode, suggestPlaces } from '../functions/domain/places.js';
import { formatReason } from '../lib/format/errors.js';
import { formatPlace } from '../lib/format/places.js';
import { Column, Icon, ListCard, ListRow, TextField } from './ui/index.js';

function parsePlaceText(text) {
  if (text.trim() === '') {
    return null;
  }
  return resolvePlace(text) ?? { placeName: text };
}

/** Takes a postcode or a place name, with offline suggestions. `value` is as `placeSchema` describes. */
export function PlaceField({ value, onChange, error, hint, ...fieldProps }) {
  const { t } = useTranslation();
  const [text, setText] = useState(value ? formatPlace(value) : '');
  const isResolved = value?.lat !== undefined;
  const suggestions = isResolved ? [] : suggestPlaces(text);
  const isUnknownPostcode = !isResolved && startsWithPostcode(text);

  function handleTextChange(nextText) {
    setText(nextText);
    onChange(parsePlaceText(nextText));
  }

  function choosePlace(place) {
    setText(formatPlace(place));
    onChange(place);
  }

  return (
    <Column gap="sm">
      <TextField
        icon="map-pin"
        placeholder={t('places.placeholder')}
        value={text}
        onChange={handleTextChange}
        error={isUnknownPostcode ? formatReason('POSTCODE_UNKNOWN') : error}
        hint={value?.region ? `${value.placeName}, ${value.region}` : hint}
        trailing={isResolved && <Icon name="check-circle" color="success" />}
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        {...fieldProps}
      />
      {suggestions.length > 0 && (
        <ListCard>
          {suggestions.map((place) => (
            <ListRow
              key={place.placeName + place.region}
              title={place.placeName}
              detail={place.region}
              onPress={() => choosePlace(place)}
            />
          ))}
        </ListCard>
      )}
    </Column>
  );
}
