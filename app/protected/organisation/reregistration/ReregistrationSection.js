import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DetailSkeleton } from '../../../../components/DetailSkeleton.js';
import { FigureCard } from '../../../../components/FigureCard.js';
import { FORM_STATUS_TONES, ReregStatusBadge } from '../../../../components/ReregFormSummary.js';
import { Button, ListCard, ListRow, QueryView, ScrollContent, SectionTitle } from '../../../../components/ui/index.js';
import { removeDuplicates } from '../../../../functions/domain/arrays.js';
import { sumHours } from '../../../../functions/domain/hours.js';
import { isEditableForm, listFormYears } from '../../../../functions/domain/reregistration.js';
import { useOwnReregForms } from '../../../../hooks/reregistration.js';
import { useNow } from '../../../../hooks/useNow.js';
import { formatDuration } from '../../../../lib/format/numbers.js';

/** Offers last year's form for as long as it has not been submitted. */
function ApprovedHoursCard({ forms, lastYear, onOpenYear }) {
  const { t } = useTranslation();
  const approvedHours = forms.filter((form) => form.status === 'approved').map((form) => form.hoursWorked);
  const lastYearForm = forms.find((form) => form.year === lastYear) ?? null;
  return (
    <FigureCard
      overline={t('reregistration.approvedHours')}
      figure={formatDuration(sumHours(approvedHours) * 60)}
      detail={t('reregistration.explanation')}
    >
      {isEditableForm(lastYearForm) && (
        <Button
          label={t(lastYearForm ? 'reregistration.finishYear' : 'reregistration.startYear', { year: lastYear })}
          onPress={() => onOpenYear(lastYear)}
        />
      )}
    </FigureCard>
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

export function ReregistrationSection({ organisation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnReregForms(organisation.id);
  const storedYears = query.data?.map((form) => form.year) ?? [];
  const formYears = listFormYears(useNow());
  const years = removeDuplicates([...formYears, ...storedYears]).sort((left, right) => right - left);

  function openYear(year) {
    navigation.navigate('ReregForm', { orgId: organisation.id, year: String(year) });
  }

  return (
    <QueryView query={query} skeleton={<DetailSkeleton cardHeight={192} />}>
      {(forms) => (
        <ScrollContent query={query}>
          <ApprovedHoursCard forms={forms} lastYear={formYears[1]} onOpenYear={openYear} />
          <SectionTitle title={t('reregistration.formsTitle')} />
          <ListCard>
            {years.map((year) => (
              <YearRow
                key={year}
                year={year}
                form={forms.find((form) => form.year === year)}
                onPress={() => openYear(year)}
              />
            ))}
          </ListCard>
        </ScrollContent>
      )}
    </QueryView>
  );
}
