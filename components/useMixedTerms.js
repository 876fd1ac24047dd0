import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toggleItem } from '../functions/domain/arrays.js';
import { listMixedFields } from '../functions/domain/schemas/editShifts.js';
import { FieldButton } from './ui/index.js';

/**
 * A rate or note that differs between `shifts` starts blank, and blank means unchanged, so clearing it takes a
 * button. Returns `getFieldProps(name)` for `ShiftTermsFields`, and `clearedValues`, with null per cleared field.
 */
export function useMixedTerms(shifts) {
  const { t } = useTranslation();
  const [clearedNames, setClearedNames] = useState([]);

  function getFieldProps(name) {
    if (!listMixedFields(shifts).includes(name)) {
      return null;
    }
    const isCleared = clearedNames.includes(name);
    return {
      placeholder: isCleared ? t('editShifts.cleared') : t('editShifts.mixed'),
      trailing: (
        <FieldButton
          icon={isCleared ? 'rotate-ccw' : 'trash-2'}
          label={isCleared ? t(`editShifts.keep.${name}`) : t(`editShifts.clear.${name}`)}
          onPress={() => setClearedNames(toggleItem(clearedNames, name))}
        />
      ),
    };
  }

  return { getFieldProps, clearedValues: Object.fromEntries(clearedNames.map((name) => [name, null])) };
}
