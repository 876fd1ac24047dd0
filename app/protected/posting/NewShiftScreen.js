import { useTranslation } from 'react-i18next';

import { QueryView, Screen, Skeleton, SkeletonRows, StackHeader } from '../../../components/ui/index.js';
import { findPlaceByPostcode } from '../../../functions/domain/places.js';
import { DEFAULT_TIMES_BY_TYPE } from '../../../functions/domain/shifts.js';
import { getHomePlace } from '../../../functions/domain/users.js';
import { useAccount, useProfile } from '../../../hooks/account.js';
import { combineQueries } from '../../../hooks/combineQueries.js';
import { useLastPostedShift } from '../../../hooks/postedShifts.js';
import { NewShiftForm } from './NewShiftForm.js';

function getFirstShiftValues(account, profile) {
  return {
    type: 'practice_day',
    ...DEFAULT_TIMES_BY_TYPE.practice_day,
    dates: [],
    practiceName: profile.practiceName,
    place: findPlaceByPostcode(account.postcode ?? '') ?? getHomePlace(account),
    address: null,
    rateText: null,
    notes: null,
  };
}

function getCopiedValues({ type, start, end, practiceName, placeName, postcode, lat, lon, address, rateText, notes }) {
  return {
    type,
    start,
    end,
    dates: [],
    practiceName,
    place: { placeName, postcode, lat, lon },
    address,
    rateText,
    notes,
  };
}

export function NewShiftScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const query = combineQueries({ lastShift: useLastPostedShift(), profile: useProfile(account.id) });
  const overline = query.data?.lastShift && t('newShift.prefilled');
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
        {({ lastShift, profile }) => (
          <NewShiftForm
            initialValues={lastShift ? getCopiedValues(lastShift) : getFirstShiftValues(account, profile)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
