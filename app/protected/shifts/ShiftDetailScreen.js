import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Avatar,
  Button,
  InlineAlert,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonRows,
  StackHeader,
  UnavailableView,
} from '../../../components/ui/index.js';
import { ACCESS } from '../../../functions/domain/access.js';
import { getEffectiveStatus } from '../../../functions/domain/shifts.js';
import { useAccount } from '../../../hooks/account.js';
import { useOwnResponses } from '../../../hooks/ownResponses.js';
import { useShift } from '../../../hooks/shifts.js';
import { useNow } from '../../../hooks/useNow.js';
import { RESPONSE_STATUS_STYLES } from '../../../lib/design/shiftStyles.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { RespondSheet } from './RespondSheet.js';
import { ShiftFacts } from './ShiftFacts.js';
import { ShiftHeadline } from './ShiftHeadline.js';

function ShiftDetail({ shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const account = useAccount();
  const status = getEffectiveStatus(shift, useNow());
  const response = useOwnResponses().data?.find((candidate) => candidate.shiftId === shift.id);
  const isPoster = shift.posterId === account.id;
  const canRespond =
    status === 'open' && !isPoster && ACCESS.verifiedGp(account) && (!response || response.status === 'withdrawn');

  return (
    <>
      <ScrollContent>
        <ShiftHeadline shift={shift} status={status} />
        <ShiftFacts shift={shift} />
        <ListCard>
          <ListRow
            leading={<Avatar name={shift.posterName} />}
            title={shift.posterName}
            detail={t('shiftDetail.verifiedPoster')}
          />
        </ListCard>
        {response && (
          <InlineAlert
            message={t(`shiftDetail.responseNotes.${response.status}`)}
            {...RESPONSE_STATUS_STYLES[response.status]}
          />
        )}
      </ScrollContent>
      {canRespond && (
        <ActionBar>
          <Button label={t('respond.open')} onPress={() => openSheet(RespondSheet, { shift })} requiresNetwork fills />
        </ActionBar>
      )}
      {isPoster && (
        <ActionBar>
          <Button
            label={t('shiftDetail.viewResponses')}
            onPress={() => navigation.navigate('Responses', { shiftId: shift.id })}
            fills
          />
        </ActionBar>
      )}
    </>
  );
}

export function ShiftDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const shiftQuery = useShift(route.params.shiftId);
  const skeleton = (
    <>
      <Skeleton height={126} />
      <SkeletonRows count={3} />
    </>
  );
  const unavailable = (
    <UnavailableView title={t('shiftDetail.unavailableTitle')} message={t('shiftDetail.unavailableMessage')}>
      <Button label={t('common.browseOffer')} onPress={() => navigation.popTo('Home', { screen: 'Search' })} />
    </UnavailableView>
  );

  return (
    <Screen
      header={
        <StackHeader
          overline={shiftQuery.data && t('shiftDetail.title')}
          title={shiftQuery.data?.practiceName ?? t('shiftDetail.title')}
        />
      }
      query={shiftQuery}
    >
      <QueryView query={shiftQuery} skeleton={skeleton} unavailable={unavailable}>
        {(shift) => <ShiftDetail shift={shift} />}
      </QueryView>
    </Screen>
  );
}
