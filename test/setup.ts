import fc from 'fast-check';
import waitForExpect from 'wait-for-expect';

fc.configureGlobal({ seed: 20270316 });

// Services wait for real SQLite and real files, which can be slow on a busy machine.
waitForExpect.defaults.timeout = 15_000;
waitForExpect.defaults.interval = 10;
