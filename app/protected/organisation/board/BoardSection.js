import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, QueryView, ScrollContent } from '../../../../components/ui/index.js';
import { buildBoardRows } from '../../../../functions/domain/board.js';
import { isCoordinatorMembership } from '../../../../functions/domain/organisations.js';
import { useBoardEntries } from '../../../../hooks/board.js';
import { useNow } from '../../../../hooks/useNow.js';
import { useEntryAction } from '../roster/useEntryAction.js';
import { BoardNotices } from './BoardNotices.js';
import { BoardEmptyRow, BoardPanel, BoardSkeletonRows } from './BoardPanel.js';
import { BoardRows } from './BoardRows.js';

function EmptyBoardButton({ membership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isCoordinatorMembership(membership)) {
    return (
      <Button
        label={t('console.titles.RosterEditor')}
        onPress={() => navigation.navigate('RosterEditor', { orgId: membership.orgId })}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      label={t('board.viewRoster')}
      onPress={() => navigation.setParams({ section: 'roster' })}
    />
  );
}

export function BoardSection({ organisation, membership }) {
  const now = useNow();
  const query = useBoardEntries(organisation.id, { now, isVisible: useIsFocused() });
  const getAction = useEntryAction({ organisation, membership, now });
  const rows = buildBoardRows(query.data ?? [], now);
  const skeleton = (
    <BoardPanel now={now}>
      <BoardSkeletonRows />
    </BoardPanel>
  );

  return (
    <QueryView query={query} skeleton={skeleton}>
      {(entries) => (
        <ScrollContent query={query}>
          <BoardPanel now={now} updatedAt={query.dataUpdatedAt}>
            <BoardRows rows={rows} now={now} getAction={getAction} />
            {rows.length === 0 && <BoardEmptyRow />}
          </BoardPanel>
          {rows.length === 0 && <EmptyBoardButton membership={membership} />}
          <BoardNotices orgId={organisation.id} entries={entries} now={now} getAction={getAction} />
        </ScrollContent>
      )}
    </QueryView>
  );
}
