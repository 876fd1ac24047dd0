import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  QueryView,
  Screen,
  Skeleton,
  SkeletonCards,
  StackHeader,
} from '../../../components/ui/index.js';
import { getMonth } from '../../../functions/domain/dates.js';
import { useAgenda } from '../../../hooks/agenda.js';
import { useToday } from '../../../hooks/useNow.js';
import { AgendaMonth } from './AgendaMonth.js';

const SKELETON = (
  <>
    <Skeleton height={300} />
    <Skeleton height={70} />
    <SkeletonCards count={2} />
  </>
);

export function AgendaScreen({ navigation }) {
  const { t } = useTranslation();
  const [month, setMonth] = useState(getMonth(useToday()));
  const [tappedDate, setTappedDate] = useState(null);
  const selectedDate = tappedDate?.startsWith(month) ? tappedDate : null;
  const query = useAgenda(month.slice(0, 4));

  return (
    <Screen header={<StackHeader overline={t('tabs.MyShifts')} title={t('agenda.title')} />} query={query}>
      <QueryView query={query} skeleton={SKELETON}>
        {() => (
          <AgendaMonth
            query={query}
            month={month}
            selectedDate={selectedDate}
            onMonthChange={setMonth}
            onDateChange={setTappedDate}
          />
        )}
      </QueryView>
      <ActionBar>
        <Button
          icon="check-circle"
          label={t('availability.open')}
          onPress={() => navigation.navigate('Availability', { month, date: selectedDate })}
          requiresNetwork
          fills
        />
      </ActionBar>
    </Screen>
  );
}
