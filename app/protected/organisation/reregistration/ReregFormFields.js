import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Chip,
  ChipGroup,
  FieldFrame,
  ListCard,
  ListRow,
  Row,
  Text,
  TextField,
} from '../../../../components/ui/index.js';
import { formatDuration } from '../../../../lib/format/numbers.js';

function HoursField(props) {
  const { t } = useTranslation();
  const unit = <Text color="secondaryText">{t('reregistration.hourUnit')}</Text>;
  return <TextField inputMode="decimal" returnKeyType="done" trailing={unit} selectTextOnFocus {...props} />;
}

function HoursWorkedCard({ form, rosteredWork }) {
  const { t } = useTranslation();
  const { value, onChange, ...fieldProps } = form.bindField('hoursWorked');
  const { entryCount, hours, minutes } = rosteredWork;

  return (
    <Card isLarge gap="sm">
      <HoursField
        value={value}
        onChange={onChange}
        {...fieldProps}
        label={t('reregistration.hoursWorked')}
        inputMode="numeric"
        textVariant="figure"
      />
      <Row justify="space-between">
        <Text variant="detail">
          {entryCount > 0
            ? t('reregistration.rosterHint', { count: entryCount, duration: formatDuration(minutes) })
            : t('reregistration.noRosteredWork')}
        </Text>
        {entryCount > 0 && value !== String(hours) && (
          <Button
            variant="link"
            label={t('reregistration.copyRosteredHours')}
            onPress={() => onChange(String(hours))}
          />
        )}
      </Row>
    </Card>
  );
}

export function ReregFormFields({ form, rosteredWork }) {
  const { t } = useTranslation();
  const peerReview = form.bindField('answers.hasPeerReview');
  const declaration = form.bindField('answers.isDeclared');

  return (
    <>
      <HoursWorkedCard form={form} rosteredWork={rosteredWork} />
      <Row gap="md" align="flex-start">
        <HoursField {...form.bindField('answers.standbyHours')} label={t('reregistration.standby')} fills />
        <HoursField {...form.bindField('answers.trainingHours')} label={t('reregistration.training')} fills />
      </Row>
      <FieldFrame label={t('reregistration.peerReviewQuestion')} error={peerReview.error}>
        <ChipGroup>
          {[true, false].map((answer) => (
            <Chip
              key={String(answer)}
              role="radio"
              icon={answer ? 'check' : 'x'}
              label={t(answer ? 'reregistration.yes' : 'reregistration.no')}
              isSelected={peerReview.value === answer}
              onPress={() => peerReview.onChange(answer)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <TextField
        {...form.bindField('answers.remarks')}
        label={t('reregistration.remarks')}
        placeholder={t('reregistration.remarksPlaceholder')}
        multiline
      />
      <FieldFrame error={declaration.error}>
        <ListCard>
          <ListRow
            icon="edit-3"
            title={t('reregistration.declaration')}
            isChecked={declaration.value}
            onPress={() => declaration.onChange(!declaration.value)}
          />
        </ListCard>
      </FieldFrame>
    </>
  );
}
