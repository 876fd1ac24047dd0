import { GrpcStatus } from 'firebase-admin/firestore';

/** A read on a transaction that lost a lock conflict can fail as INVALID_ARGUMENT. As ABORTED, the SDK retries it. */
export function runTransaction(firestore, updateFunction) {
  return firestore.runTransaction((transaction) =>
    updateFunction(transaction).catch((error) => {
      if (error.code === GrpcStatus.INVALID_ARGUMENT && error.message.includes('Transaction is invalid or closed')) {
        error.code = GrpcStatus.ABORTED;
      }
      throw error;
    }),
  );
}
