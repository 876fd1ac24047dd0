import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesSearchText } from '../functions/domain/text.js';
import { useMembers } from '../hooks/members.js';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout.js';
import { joinDetails } from '../lib/format/text.js';
import { useUserId } from '../providers/SessionProvider.js';
import { RowList } from './RowList.js';
import {
  Avatar,
  Badge,
  EmptyView,
  ListCard,
  ListRow,
  QueryView,
  ScreenSection,
  SearchField,
  SectionTitle,
  SkeletonRows,
} from './ui/index.js';

/** An organisation's searchable members, coordinators first. `renderAction(member)` ends a row. */
export function MemberList({ orgId, onPress, renderAction }) {
  const { t } = useTranslation();
  const userId = useUserId();
  // Beside two buttons, an avatar would leave too little room for the name.
  const hidesAvatars = useIsCompactLayout() && Boolean(renderAction);
  const [searchText, setSearchText] = useState('');
  const query = useMembers(orgId);
  const matches = query.data?.filter((member) => matchesSearchText([member.name], searchText)) ?? [];
  const coordinators = matches.filter((member) => member.role === 'coordinator');
  const members = matches.filter((member) => member.role === 'member');

  function renderRow(member) {
    return (
      <ListRow
        key={member.id}
        leading={!hidesAvatars && <Avatar name={member.name} />}
        title={member.name}
        detail={joinDetails(
          t(`roles.${member.userRole}`),
          member.id === userId && t('members.self'),
          member.isSuspended && t('members.suspended'),
        )}
        action={renderAction?.(member)}
        onPress={() => onPress(member)}
      />
    );
  }

  const header = (
    <>
      {coordinators.length > 0 && (
        <>
          <SectionTitle title={t('members.coordinators', { count: coordinators.length })} />
          <ListCard>{coordinators.map(renderRow)}</ListCard>
        </>
      )}
      {members.length > 0 && (
        <SectionTitle title={t('members.title')}>
          <Badge label={members.length} />
        </SectionTitle>
      )}
    </>
  );
  const empty = matches.length === 0 && (
    <EmptyView icon="search" title={t('members.noMatchesTitle')} message={t('members.noMatchesMessage')} />
  );

  return (
    <>
      <ScreenSection>
        <SearchField placeholder={t('members.searchPlaceholder')} value={searchText} onChange={setSearchText} />
      </ScreenSection>
      <QueryView query={query} skeleton={<SkeletonRows count={7} />}>
        {() => <RowList items={members} renderRow={renderRow} query={query} header={header} empty={empty} />}
      </QueryView>
    </>
  );
}
