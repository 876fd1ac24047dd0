// Alters the messages of Firestore's Listen and Write streams.
const UNUSED_TARGET_ID = 999_999;
const FAILING_PRECONDITION = { updateTime: '2000-01-01T00:00:00Z' };

/** The stream numbers its messages, so one cannot be left out, only replaced by one without effect. */
export function dropTarget({ database }) {
  return { database, removeTarget: UNUSED_TARGET_ID };
}

export function denyTarget({ database, addTarget }) {
  const documents = { documents: [`${database}/documents/denied/denied`] };
  return { database, addTarget: { targetId: addTarget.targetId, documents } };
}

export function failWrites(message) {
  return { ...message, writes: message.writes?.map((write) => ({ ...write, currentDocument: FAILING_PRECONDITION })) };
}

/** Forwards a Firestore stream request, whose form fields hold JSON messages, with each message mapped. */
export function forwardMessages(route, mapMessage) {
  const fields = [...new URLSearchParams(route.request().postData() ?? '')].map(([name, value]) => [
    name,
    name.endsWith('___data__') ? JSON.stringify(mapMessage(JSON.parse(value))) : value,
  ]);
  return route.continue(fields.length > 0 ? { postData: String(new URLSearchParams(fields)) } : {});
}

/** The user's own account and memberships decide which screen shows at all. */
export function isSessionTarget({ documents, query }) {
  const { from, where } = query?.structuredQuery ?? {};
  const isOwnMemberships = from?.[0].collectionId === 'memberships' && where.fieldFilter?.field.fieldPath === 'userId';
  return isOwnMemberships || /\/users\/\w+$/.test(documents?.documents[0]);
}

/**
 * Runs in the page. Denying is the only way in which the emulator fails a listener or a create, so other failures
 * are recoded denials. Each replacement keeps its length, which the stream announces before every message.
 */
export function installDenialRecoder() {
  function recodeDenials(text) {
    const recodedText = text.replaceAll('"PERMISSION_DENIED"', '"INVALID_ARGUMENT" ');
    return window.failsListeners ? recodedText.replace(/(?<="code": ?)7/g, '8') : recodedText;
  }

  const nativeFetch = window.fetch;
  window.fetch = async (...parameters) => {
    const response = await nativeFetch(...parameters);
    if (!response.url.includes('/channel?')) {
      return response;
    }
    const recoder = new TransformStream({ transform: (text, output) => output.enqueue(recodeDenials(text)) });
    const textStream = response.body.pipeThrough(new TextDecoderStream());
    return new Response(textStream.pipeThrough(recoder).pipeThrough(new TextEncoderStream()), response);
  };
}
