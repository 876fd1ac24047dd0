import { ACCESS } from '../../domain/access.js';
import { correctAccountSchema } from '../../domain/schemas/accounts.js';
import { defineCallable } from '../infrastructure/defineCallable.js';
import { createRefusal } from '../infrastructure/refusals.js';
import { runAction } from '../infrastructure/runAction.js';
import { addAuditEntry } from './auditLog.js';
import { assertRegisterNumberAvailable, writeIdentity } from './identity.js';
import { rewriteUserName } from './rewriteUserName.js';
import { assertNotOwnAccount, requireAccount } from './verifiers.js';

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
export const correctAccount = defineCallable({
  access: ACCESS.verifier,
  schema: correctAccountSchema,
  options: { timeoutSeconds: 300 },
  async handleRequest(context, input) {
    const { userId } = input;
    assertNotOwnAccount(context, userId);
    await storeCorrection(context, input);

    // Read again, because a repeated request may arrive after a later correction.
    const { name } = await requireAccount(context.firestore, userId);
    await rewriteUserName(context, { userId, name });
    return { userId };
  },
});
