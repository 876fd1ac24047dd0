import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  QueryView,
  Screen,
  SkeletonCards,
  SkeletonContent,
  StackHeader,
  UnavailableView,
} from '../../../components/ui/index.js';
import { useAlertShift } from '../../../hooks/inbox.js';
import { queryKeys } from '../../../hooks/queryKeys.js';

/** Finds the shift that an alert about several shifts opens, and replaces itself with that shift's detail. */
export function AlertScreen({ navigation, route }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const query = useAlertShift(route.params.notificationId);
  const shift = query.data;

  useEffect(() => {
    if (shift && isFocused) {
      queryClient.setQueryData(queryKeys.shift(shift.id), shift);
      navigation.replace('ShiftDetail', { shiftId: shift.id });
    }
  }, [shift, isFocused, navigation, queryClient]);

  const unavailable = (
    <UnavailableView title={t('inbox.alertGoneTitle')} message={t('inbox.alertGoneMessage')}>
      <Button label={t('common.browseOffer')} onPress={() => navigation.popTo('Home', { screen: 'Search' })} />
    </UnavailableView>
  );
  return (
    <Screen header={<StackHeader title={t('inbox.alertTitle')} />}>
      <QueryView query={query} unavailable={unavailable}>
        {() => (
          <SkeletonContent>
            <SkeletonCards />
          </SkeletonContent>
        )}
      </QueryView>
    </Screen>
  );
}
