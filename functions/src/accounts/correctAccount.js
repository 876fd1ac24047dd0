import { correctAccountSchema } from '../../domain/schemas/accounts.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';
import { addAuditEntry } from './auditLog.js';
import { defineAccountChange } from './defineAccountChange.js';
import { assertRegisterNumberAvailable, writeIdentity } from './identity.js';
import { requireAccount } from './requireAccount.js';
import { rewriteUserName } from './rewriteUserName.js';

function storeCorrection(context, input) {
  const { firestore } = context;
  const { userId, name } = input;
  return runAction(context, async ({ transaction, addNotification }) => {
    const account = await requireAccount(firestore, userId, transaction);
    const registerNumber = input.registerNumber ?? account.registerNumber;
    if (account.role === 'staff' && registerNumber) {
      const message = `userId=${userId} has role=staff, which has no registerNumber`;
      throw createRefusal('invalid-argument', 'VALUE_INVALID', message, { field: 'registerNumber' });
    }
    if (name === account.name && registerNumber === account.registerNumber) {
      return;
    }
    if (registerNumber !== account.registerNumber) {
      await assertRegisterNumberAvailable(firestore, { registerNumber, userId }, transaction);
    }

    writeIdentity(firestore, { account, name, registerNumber }, transaction);
    addAuditEntry(context, { action: 'account_corrected', userId }, transaction);
    addNotification({ userId, kind: 'account_corrected', path: 'profile' });
  });
}

/** Changes the name or register number of an account, which its owner cannot do once verified. */
export const correctAccount = defineAccountChange({
  schema: correctAccountSchema,
  storeChange: storeCorrection,
  propagateChange: (context, account) => rewriteUserName(context, { userId: account.id, name: account.name }),
});
