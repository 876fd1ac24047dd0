import { useTranslation } from 'react-i18next';

import { QueryView, Screen, Skeleton, SkeletonRows, StackHeader } from '../../../components/ui/index.js';
import { useAccount, useProfile } from '../../../hooks/account.js';
import { combineQueries } from '../../../hooks/combineQueries.js';
import { useLastPostedShift } from '../../../hooks/postedShifts.js';
import { useShift } from '../../../hooks/shifts.js';
import { formatDate } from '../../../lib/format/dates.js';
import { getCopiedValues, getFirstShiftValues } from './initialValues.js';
import { NewShiftForm } from './NewShiftForm.js';

/** Prefills the form from the shift with id `copyOf`, or else from the last one posted. */
export function NewShiftScreen({ route }) {
  const { t } = useTranslation();
  const account = useAccount();
  const copyOf = route.params?.copyOf;
  const copiedShiftQuery = useShift(copyOf);
  const lastShiftQuery = useLastPostedShift();
  const query = combineQueries({
    template: copyOf ? copiedShiftQuery : lastShiftQuery,
    profile: useProfile(account.id),
  });
  const template = query.data?.template;
  const overline =
    template && (copyOf ? t('newShift.copied', { date: formatDate(template.date) }) : t('newShift.prefilled'));
  const skeleton = (
    <>
      <Skeleton height={40} />
      <Skeleton height={300} />
      <SkeletonRows count={2} />
    </>
  );

  return (
    <Screen header={<StackHeader overline={overline} title={t('newShift.title')} isModal />}>
      <QueryView query={query} skeleton={skeleton}>
        {({ profile }) => (
          <NewShiftForm initialValues={template ? getCopiedValues(template) : getFirstShiftValues(account, profile)} />
        )}
      </QueryView>
    </Screen>
  );
}
