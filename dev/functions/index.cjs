// CommonJS, because `module.exports` can export every function without listing their names a second time.
const { getFirestore } = require('firebase-admin/firestore');

const { createFunctions } = require('../../functions/src/createFunctions.js');

// The emulator runs each function in its own process, so sends are recorded where other processes can read them.
const pushSender = {
  send: (token, payload) => getFirestore().collection('fakePushes').add({ token, payload, sentAt: new Date() }),
};

module.exports = createFunctions({ pushSender });
