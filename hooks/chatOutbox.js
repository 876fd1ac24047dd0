import { skipToken, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { sendMessage } from '../lib/api/chat.js';
import { generateId } from '../lib/api/requests.js';
import { useServices } from '../providers/ServicesProvider.js';
import { useUserId } from '../providers/SessionProvider.js';
import { queryKeys } from './queryKeys.js';
import { useWriteMutation } from './useWriteMutation.js';

function removeStoredMessages(messages, storedMessages) {
  return messages.filter((message) => !storedMessages.some((stored) => stored.id === message.id));
}

/**
 * Holds the user's messages until they appear in `storedMessages`. They live in the persisted cache, so a
 * failed one survives leaving the screen and a restart. It is sent again only on the user's own Retry.
 */
export function useOutbox(threadId, storedMessages) {
  const services = useServices();
  const senderId = useUserId();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.chatOutbox(threadId);
  const { data: messages = [] } = useQuery({ queryKey, queryFn: skipToken });
  const sendingIds = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: (mutation) => mutation.state.variables.input.id,
  });
  const unsentMessages = removeStoredMessages(messages, storedMessages);

  function upsertMessage(message) {
    queryClient.setQueryData(queryKey, (current = []) => [message, ...current.filter(({ id }) => id !== message.id)]);
  }

  const send = useWriteMutation({
    mutationKey: queryKey,
    write: async (firebase, { id, text }) => {
      const message = { id, senderId, text, createdAt: Date.now() };
      upsertMessage(message);
      await sendMessage(firebase, { threadId, ...message });
      upsertMessage({ ...message, isAccepted: true });
    },
  });

  useEffect(() => {
    if (unsentMessages.length < messages.length) {
      queryClient.setQueryData(queryKey, (current) => removeStoredMessages(current, storedMessages));
    }
  });

  return {
    messages: unsentMessages,
    getDelivery: (message) => (message.isAccepted || sendingIds.includes(message.id) ? 'sending' : 'failed'),
    sendText: (text) => send.mutate({ id: generateId(services.firebase), text }),
    retryMessage: ({ id, text }) => send.mutate({ id, text }),
  };
}
