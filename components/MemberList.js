import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesSearchText } from '../functions/domain/text.js';
import { useMembers } from '../hooks/members.js';
import { joinDetails } from '../lib/format/text.js';
import { useUserId } from '../providers/SessionProvider.js';
import {
  Avatar,
  Badge,
  EmptyView,
  ListCardItem,
  ListRow,
  QueryView,
  ScreenSection,
  SearchField,
  SectionTitle,
  SkeletonRows,
  ListCard,
  VirtualList,
} from './ui/index.js';

/** An organisation's searchable members, coordinators first. `renderAction(member)` ends a row. */
export function MemberList({ orgId, onPress, renderAction }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const [searchText, setSearchText] = useState('');
  const query = useMembers(orgId);
  const matches = query.data?.filter((member) => matchesSearchText([member.name], searchText)) ?? [];
  const coordinators = matches.filter((member) => member.role === 'coordinator');
  const members = matches.filter((member) => member.role === 'member');

  function renderRow(member) {
    return (
      <ListRow
        key={member.id}
        leading={<Avatar name={member.name} />}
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
        {() => (
          <VirtualList
            items={members}
            renderItem={(member, index) => (
              <ListCardItem isFirst={index === 0} isLast={index === members.length - 1}>
                {renderRow(member)}
              </ListCardItem>
            )}
            query={query}
            header={header}
            empty={empty}
            isJoined
          />
        )}
      </QueryView>
    </>
  );
}
