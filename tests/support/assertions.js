import assert from 'node:assert/strict';

export function assertRefusal(promise, expectedReason) {
  return assert.rejects(promise, (error) => {
    assert.equal(
      error.details?.reason,
      expectedReason,
      `Expected reason=${expectedReason}, got ${error.details?.reason}: ${error.stack}`,
    );
    return true;
  });
}
