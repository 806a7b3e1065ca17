// `beforeExit` is emitted only when no handle is open, so Jest still reports a leaked one.
// An explicit exit skips the teardown of V8's heap.
process.once('beforeExit', () => process.exit());
