import fc from 'fast-check';
import waitForExpect from 'wait-for-expect';

fc.configureGlobal({ seed: 20270316 });

// Services wait for real SQLite and real files, which can be slow on a busy machine.
waitForExpect.defaults.timeout = 15_000;
waitForExpect.defaults.interval = 10;

// In development, WatermelonDB starts a warning timer for each queued writer and never clears it.
// It outlasts Jest's exit timeout. Timers with any other delay still count as leaks.
const WRITER_WARNING_DELAY_MS = 1500;

globalThis.setTimeout = new Proxy(setTimeout, {
  apply(startTimer, _receiver, [callback, delayMs, ...parameters]) {
    const timer = startTimer(callback, delayMs, ...parameters);
    return delayMs === WRITER_WARNING_DELAY_MS ? timer.unref() : timer;
  },
});
