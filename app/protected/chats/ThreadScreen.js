import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, QueryView, Screen, Skeleton, UnavailableView } from '../../../components/ui/index.js';
import { getThreadId } from '../../../functions/domain/ids.js';
import { useMessages } from '../../../hooks/chatMessages.js';
import { useThread, useThreadOpening } from '../../../hooks/chatThreads.js';
import { combineQueries } from '../../../hooks/combineQueries.js';
import { isAccessError } from '../../../lib/api/errors.js';
import { formatReason } from '../../../lib/format/errors.js';
import { useUserId } from '../../../providers/SessionProvider.js';
import { Conversation } from './Conversation.js';
import { ShiftContextCard } from './ShiftContextCard.js';
import { ThreadHeader } from './ThreadHeader.js';

const SKELETON = (
  <Column gap="md" fills>
    <Skeleton width="70%" height={64} />
    <Column align="flex-end">
      <Skeleton width="60%" height={48} />
    </Column>
    <Skeleton width="45%" height={48} />
  </Column>
);

export function ThreadScreen({ route }) {
  const { t } = useTranslation();
  const { userId, shiftId = null } = route.params;
  const threadId = getThreadId(useUserId(), userId);
  const opening = useThreadOpening({ userId, shiftId });
  const threadQuery = useThread(threadId);
  const messagesQuery = useMessages(threadId);
  const thread = threadQuery.data;
  // Until a first `openThread` call has created the thread, the screen shows that call's progress or failure.
  const query = combineQueries({
    messages: messagesQuery,
    thread: thread === null ? { ...opening, data: undefined } : threadQuery,
  });
  const contextShiftId = shiftId ?? thread?.shiftId;
  const isListenerBehind = opening.isSuccess && !thread;
  const resubscribe = threadQuery.refetch;

  // The listener starts at the moment that the thread is created, so it is restarted if it has not seen that.
  useEffect(() => {
    if (isListenerBehind) {
      resubscribe();
    }
  }, [isListenerBehind, resubscribe]);

  const header = (
    <>
      <ThreadHeader userId={userId} name={thread?.memberNames[userId]} />
      {contextShiftId && <ShiftContextCard shiftId={contextShiftId} />}
    </>
  );
  return (
    <Screen header={header} query={query}>
      <QueryView
        query={query}
        skeleton={SKELETON}
        unavailable={<UnavailableView title={t('chats.unavailableTitle')} message={formatReason('CHAT_UNAVAILABLE')} />}
      >
        {() => (
          <Conversation
            thread={thread}
            messagesQuery={messagesQuery}
            isClosed={Boolean(opening.error) && isAccessError(opening.error)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
