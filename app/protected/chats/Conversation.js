import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PrivacyNote } from '../../../components/PrivacyNote.js';
import { EmptyView, ScreenSection, ScrollContent } from '../../../components/ui/index.js';
import { getWallClock } from '../../../functions/domain/amsterdamTime.js';
import { useOutbox } from '../../../hooks/chatOutbox.js';
import { useRequestPush } from '../../../hooks/push.js';
import { useToday } from '../../../hooks/useNow.js';
import { CENTERED_CONTENT_STYLE, GUTTER, SPACE } from '../../../lib/design/dimensions.js';
import { formatRelativeDate } from '../../../lib/format/dates.js';
import { Composer } from './Composer.js';
import { MessageRow } from './MessageRow.js';
import { useReadMarking } from './useReadMarking.js';

// A new message scrolls into view only near the end, so that it does not move older ones that are being read.
const CONTENT_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 100 };

export function Conversation({ thread, messagesQuery, isClosed }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const listRef = useRef(null);
  const outbox = useOutbox(thread.id, messagesQuery.data);
  const messages = [...outbox.messages, ...messagesQuery.data];
  const requestPush = useRequestPush();
  useReadMarking(thread);

  function renderMessage({ item: message, index }) {
    const { date } = getWallClock(message.createdAt);
    const olderMessage = messages[index + 1];
    const isFirstOfDay = !olderMessage || getWallClock(olderMessage.createdAt).date !== date;
    const delivery = index < outbox.messages.length ? outbox.getDelivery(message) : 'stored';
    return (
      <MessageRow
        message={message}
        dayLabel={isFirstOfDay ? formatRelativeDate(date, today) : null}
        delivery={delivery}
        onRetry={delivery === 'failed' ? outbox.retryMessage : undefined}
      />
    );
  }

  function sendText(text) {
    outbox.sendText(text);
    requestPush();
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  // The keyboard covers the home indicator, so the negative offset takes back the composer's own inset.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.conversation}>
      <ScreenSection>
        <PrivacyNote text={t('chats.privacyReminder')} justify="center" />
      </ScreenSection>
      {messages.length === 0 ? (
        <ScrollContent>
          <EmptyView icon="message-circle" title={t('chats.noMessagesTitle')} message={t('chats.noMessagesMessage')} />
        </ScrollContent>
      ) : (
        <FlatList
          ref={listRef}
          data={messages}
          renderItem={renderMessage}
          onEndReached={messagesQuery.loadMore}
          maintainVisibleContentPosition={CONTENT_POSITION}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.messages}
          inverted
        />
      )}
      <Composer isClosed={isClosed} onSend={sendText} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1 },
  messages: { ...CENTERED_CONTENT_STYLE, paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
});
