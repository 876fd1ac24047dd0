import { useTranslation } from 'react-i18next';

import { Button, QueryView, Screen, ScreenHeader, SegmentedControl } from '../../../components/ui/index.js';
import { useAccount, useProfile } from '../../../hooks/account.js';
import { useOwnResponses } from '../../../hooks/ownResponses.js';
import { usePostedShifts } from '../../../hooks/postedShifts.js';
import { PostedList } from './PostedList.js';
import { RespondedList } from './RespondedList.js';

const SEGMENTS = ['posted', 'responded'];

export function MyShiftsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { data: profile } = useProfile(account.id);
  const defaultSegment = account.role === 'locum' ? 'responded' : 'posted';
  const segment = SEGMENTS.includes(route.params?.segment) ? route.params.segment : defaultSegment;
  const query = { posted: usePostedShifts(), responded: useOwnResponses() }[segment];

  const header = (
    <>
      <ScreenHeader overline={profile?.practiceName ?? account.name} title={t('tabs.MyShifts')}>
        <Button
          icon="plus"
          label={t('newShift.title')}
          onPress={() => navigation.navigate('NewShift')}
          isPill
          requiresNetwork
        />
      </ScreenHeader>
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`myShifts.${value}`) }))}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
      />
    </>
  );

  return (
    <Screen header={header} query={query}>
      <QueryView query={query}>
        {() => (segment === 'posted' ? <PostedList query={query} /> : <RespondedList query={query} />)}
      </QueryView>
    </Screen>
  );
}
