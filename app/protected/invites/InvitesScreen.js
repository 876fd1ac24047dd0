import { useTranslation } from 'react-i18next';

import { RowList } from '../../../components/RowList.js';
import {
  ActionBar,
  Badge,
  Button,
  EmptyView,
  InlineAlert,
  ListCard,
  QueryView,
  Screen,
  SectionTitle,
  SkeletonRows,
  StackHeader,
} from '../../../components/ui/index.js';
import { getInviteStatus } from '../../../functions/domain/invites.js';
import { MAX_OPEN_INVITE_COUNT } from '../../../functions/domain/limits.js';
import { useOwnInvites } from '../../../hooks/invites.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatReason } from '../../../lib/format/errors.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { InviteRow } from './InviteRow.js';
import { NewInviteSheet } from './NewInviteSheet.js';

function OpenInvites({ invites, now }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('invites.open')}>
        <Badge tone="info" label={t('invites.openCount', { number: invites.length, max: MAX_OPEN_INVITE_COUNT })} />
      </SectionTitle>
      <ListCard>
        {invites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} now={now} />
        ))}
      </ListCard>
    </>
  );
}

function InviteList({ query }) {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const now = useNow();
  const isOpen = (invite) => getInviteStatus(invite, now) === 'open';
  const openInvites = query.data.openInvites.filter(isOpen).sort((left, right) => right.createdAt - left.createdAt);
  const closedInvites = query.data.allInvites.filter((invite) => !isOpen(invite));
  const isAtLimit = openInvites.length >= MAX_OPEN_INVITE_COUNT;

  const header = (
    <>
      {isAtLimit && (
        <InlineAlert
          tone="warning"
          message={formatReason({ reason: 'TOO_MANY_INVITES', max: MAX_OPEN_INVITE_COUNT })}
        />
      )}
      {openInvites.length > 0 && <OpenInvites invites={openInvites} now={now} />}
      {closedInvites.length > 0 && <SectionTitle title={t('invites.earlier')} />}
    </>
  );
  const empty = openInvites.length === 0 && (
    <EmptyView icon="user-plus" title={t('invites.emptyTitle')} message={t('invites.emptyMessage')} />
  );

  const renderInvite = (invite) => <InviteRow invite={invite} now={now} />;

  return (
    <>
      <RowList items={closedInvites} renderRow={renderInvite} query={query} header={header} empty={empty} />
      <ActionBar>
        <Button
          icon="user-plus"
          label={t('invites.invite')}
          onPress={() => openSheet(NewInviteSheet)}
          isDisabled={isAtLimit}
          requiresNetwork
          fills
        />
      </ActionBar>
    </>
  );
}

export function InvitesScreen() {
  const { t } = useTranslation();
  const query = useOwnInvites();
  return (
    <Screen header={<StackHeader overline={t('tabs.Profile')} title={t('invites.title')} />} query={query}>
      <QueryView query={query} skeleton={<SkeletonRows />}>
        {() => <InviteList query={query} />}
      </QueryView>
    </Screen>
  );
}
