import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuSheet, QueryView, RoundButton, Screen, StackHeader } from '../../../components/ui/index.js';
import { useShiftActions } from '../../../components/useShiftActions.js';
import { combineQueries } from '../../../hooks/combineQueries.js';
import { useShiftResponses } from '../../../hooks/matching.js';
import { useShift } from '../../../hooks/shifts.js';
import { formatShiftSpan } from '../../../lib/format/shifts.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { CandidateList } from './CandidateList.js';

function ShiftMenuButton({ shift }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const detailItem = {
    icon: 'info',
    title: t('responses.viewShift'),
    onPress: () => navigation.navigate('ShiftDetail', { shiftId: shift.id }, { pop: true }),
  };
  const menuProps = {
    overline: formatShiftSpan([shift]),
    title: shift.practiceName,
    items: [detailItem, ...useShiftActions(shift)],
  };
  return (
    <RoundButton
      icon="more-horizontal"
      label={t('common.moreActions')}
      onPress={() => openSheet(MenuSheet, menuProps)}
    />
  );
}

export function ResponsesScreen({ route }) {
  const { t } = useTranslation();
  const shiftQuery = useShift(route.params.shiftId);
  const shift = shiftQuery.data;
  const query = combineQueries({ shift: shiftQuery, responses: useShiftResponses(shift) });
  const responses = query.data?.responses.filter((response) => response.status !== 'withdrawn') ?? [];

  const header = (
    <StackHeader
      overline={shift && formatShiftSpan([shift])}
      title={responses.length > 0 ? t('common.responseCount', { count: responses.length }) : t('responses.title')}
    >
      {query.data && <ShiftMenuButton shift={shift} />}
    </StackHeader>
  );
  return (
    <Screen header={header} query={query}>
      <QueryView query={shift ? query : shiftQuery}>
        {() => <CandidateList shift={shift} responses={responses} query={query} />}
      </QueryView>
    </Screen>
  );
}
