import { MINUTE_MS } from '../../functions/domain/amsterdamTime.js';

/** Each message is `[senderId, minutesAgo, text]`. Whoever writes has read what came before. */
const CONVERSATIONS = [
  {
    memberIds: ['sanne', 'femke'],
    messages: [
      ['femke', 4400, 'Fijn dat je de nachten doet. De chauffeur haalt je bij de ingang op.'],
      ['sanne', 4380, 'Prima, dank je!'],
    ],
  },
  {
    memberIds: ['youssef', 'marieke'],
    shiftId: 'holiday-0',
    messages: [['youssef', 190, 'Ik kan eventueel tot 14:00 blijven, als dat helpt.']],
  },
  {
    memberIds: ['alexandra', 'sanne'],
    shiftId: 'leave-0',
    messages: [
      ['alexandra', 95, 'Dag Sanne, zou jij een paar woensdagen bij ons kunnen doen?'],
      ['alexandra', 94, 'Halve dagen zijn ook welkom.'],
    ],
  },
  {
    memberIds: ['sanne', 'marieke'],
    shiftId: 'booked-0',
    messages: [
      ['sanne', 44, 'Dank voor het toewijzen! Hoe laat kan ik er dinsdag terecht?'],
      ['marieke', 32, 'De assistente opent om half acht. Je inlog ligt bij de balie.'],
      ['marieke', 31, 'Denk je aan je UZI-pas?'],
      ['sanne', 2, 'Zit al in mijn tas. Tot dan!'],
    ],
  },
];

export async function seedChats({ firestore, functions, callFunction, clock }, people) {
  for (const { memberIds, shiftId, messages } of CONVERSATIONS) {
    const { threadId } = await callFunction(people[memberIds[0]], 'openThread', { userId: memberIds[1], shiftId });
    for (const [senderId, minutesAgo, text] of messages) {
      clock.now = Date.now() - minutesAgo * MINUTE_MS;
      await callFunction(people[senderId], 'markThreadRead', { threadId });
      const reference = await firestore
        .collection(`chatThreads/${threadId}/messages`)
        .add({ senderId, text, createdAt: new Date(clock.now) });
      await functions.onMessageCreated.run({ data: await reference.get(), params: { threadId } });
    }
  }
}
