import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, DiscardGuard, InlineAlert, RoundButton, Row, TextField } from '../../../components/ui/index.js';
import { MAX_CHAT_MESSAGE_LENGTH } from '../../../functions/domain/limits.js';
import { formatReason } from '../../../lib/format/errors.js';

/** Owns the draft, so that typing re-renders no message. `isClosed` means that the colleague has left. */
export function Composer({ isClosed, onSend }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const isTooLong = text.length > MAX_CHAT_MESSAGE_LENGTH;

  function sendDraft() {
    onSend(text);
    setDraft('');
  }

  if (isClosed) {
    return (
      <BottomBar>
        <InlineAlert message={formatReason('CHAT_UNAVAILABLE')} />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      <DiscardGuard hasChanges={text !== ''} />
      {isTooLong && (
        <InlineAlert tone="danger" message={formatReason({ reason: 'TEXT_TOO_LONG', max: MAX_CHAT_MESSAGE_LENGTH })} />
      )}
      <Row align="flex-end">
        <TextField
          accessibilityLabel={t('chats.message')}
          placeholder={t('chats.message')}
          value={draft}
          onChange={setDraft}
          multiline
          isCompact
          fills
        />
        <RoundButton
          icon="arrow-up"
          label={t('chats.send')}
          onPress={sendDraft}
          isDisabled={text === '' || isTooLong}
          isPrimary
          requiresNetwork
        />
      </Row>
    </BottomBar>
  );
}
