import { useTranslation } from 'react-i18next';

import { findTimesError } from '../functions/domain/periods.js';
import { Button, FieldFrame, InlineAlert, Row, TimeField } from './ui/index.js';

/** The `start` and `end` of a `form` that also has a `type`. Overnight times offer to make it a night shift. */
export function ShiftTimeFields({ form, ...fieldProps }) {
  const { t } = useTranslation();
  const { error, ...endField } = form.bindField('end');
  const needsNightType = findTimesError(form.values) === 'END_BEFORE_START';
  const nightButton = (
    <Button variant="link" label={t('newShift.switchToNight')} onPress={() => form.setFieldValue('type', 'night')} />
  );

  return (
    <>
      <FieldFrame error={needsNightType ? undefined : error}>
        <Row gap="md" align="flex-start">
          <TimeField {...form.bindField('start')} {...fieldProps} label={t('common.start')} fills />
          <TimeField {...endField} {...fieldProps} label={t('common.end')} fills />
        </Row>
      </FieldFrame>
      {needsNightType && (
        <InlineAlert tone="warning" icon="moon" message={t('newShift.endsBeforeStart')} action={nightButton} />
      )}
    </>
  );
}
