import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FORM_STATUS_TONES, ReregStatusBadge } from '../../../../components/ReregFormSummary.js';
import {
  Card,
  EmptyView,
  ListCard,
  ListRow,
  QueryView,
  ScrollContent,
  SectionTitle,
  Skeleton,
  SkeletonRows,
  Text,
} from '../../../../components/ui/index.js';
import { removeDuplicates } from '../../../../functions/domain/arrays.js';
import { sumHours } from '../../../../functions/domain/hours.js';
import { listFormYears } from '../../../../functions/domain/reregistration.js';
import { useOwnReregForms } from '../../../../hooks/reregistration.js';
import { useNow } from '../../../../hooks/useNow.js';
import { formatDuration } from '../../../../lib/format/numbers.js';

function ApprovedHoursCard({ forms }) {
  const { t } = useTranslation();
  const approvedHours = forms.filter((form) => form.status === 'approved').map((form) => form.hoursWorked);
  return (
    <Card isLarge gap="xs">
      <Text variant="overline">{t('reregistration.approvedHours')}</Text>
      <Text variant="display" isTabular>
        {formatDuration(sumHours(approvedHours) * 60)}
      </Text>
      <Text variant="detail">{t('reregistration.explanation')}</Text>
    </Card>
  );
}

/** `form` is undefined for a year that the member has not started. */
function YearRow({ year, form, onPress }) {
  const { t } = useTranslation();
  if (!form) {
    return <ListRow icon="plus" title={String(year)} detail={t('reregistration.notStarted')} onPress={onPress} />;
  }
  return (
    <ListRow
      icon="award"
      tone={FORM_STATUS_TONES[form.status]}
      title={String(year)}
      detail={form.hoursWorked === null ? t('reregistration.notStated') : formatDuration(form.hoursWorked * 60)}
      trailing={<ReregStatusBadge status={form.status} />}
      onPress={onPress}
    />
  );
}

export function ReregistrationSection({ organisation, membership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnReregForms(organisation.id);
  const storedYears = query.data?.map((form) => form.year) ?? [];
  const years = removeDuplicates([...listFormYears(useNow()), ...storedYears]).sort((left, right) => right - left);

  if (membership.userRole === 'staff') {
    return <EmptyView icon="award" title={t('reregistration.staffTitle')} message={t('reregistration.staffMessage')} />;
  }

  const skeleton = (
    <>
      <Skeleton height={132} />
      <SkeletonRows />
    </>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {(forms) => (
        <ScrollContent query={query}>
          <ApprovedHoursCard forms={forms} />
          <SectionTitle title={t('reregistration.formsTitle')} />
          <ListCard>
            {years.map((year) => (
              <YearRow
                key={year}
                year={year}
                form={forms.find((form) => form.year === year)}
                onPress={() => navigation.navigate('ReregForm', { orgId: organisation.id, year: String(year) })}
              />
            ))}
          </ListCard>
        </ScrollContent>
      )}
    </QueryView>
  );
}
