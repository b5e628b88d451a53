/**
 * - `failure`: one write fails, and later writes succeed.
 * - `kill`: that write and all later ones have no effect, as after a process kill or on a full disk.
 * - `partialWrite`: like `kill`, but half of that file write's bytes reach the disk.
 */
export const FAULT_MODES = ['failure', 'kill', 'partialWrite'];

/**
 * Intercepts every database transaction and file mutation, and fails the one at `faultIndex`.
 * Returns the names of the attempted write steps; the array grows as they run.
 */
export function injectFault({ database, platform: { fileSystem } }, mode, faultIndex) {
  const stepNames = [];

  function runStep(name, write, writePartially?) {
    const stepIndex = stepNames.push(name) - 1;
    if (stepIndex < faultIndex || (stepIndex > faultIndex && mode === 'failure')) return write();
    if (stepIndex === faultIndex && mode === 'partialWrite') writePartially?.();
    throw new Error(`Injected ${mode} at write step ${stepIndex} (${name})`);
  }

  function runFileWrite(name, bytes, write) {
    // An odd byte count also splits a 16-bit sample.
    const partialByteCount = Math.floor(bytes.length / 2) | 1;
    return runStep(
      name,
      () => write(bytes),
      () => write(bytes.slice(0, partialByteCount)),
    );
  }

  const batch = database.adapter.batch.bind(database.adapter);
  const deletePath = fileSystem.deletePath.bind(fileSystem);
  const writeFile = fileSystem.writeFile.bind(fileSystem);
  const openFile = fileSystem.openFile.bind(fileSystem);

  database.adapter.batch = async (operations) => runStep('batch', () => batch(operations));
  fileSystem.deletePath = async (path) => runStep('deletePath', () => deletePath(path));
  fileSystem.writeFile = async (path, content) =>
    runFileWrite('writeFile', content, (bytes) => writeFile(path, bytes));
  fileSystem.openFile = (path) => {
    const file = runStep('openFile', () => openFile(path));
    return {
      ...file,
      writeBytes: (offset, content) =>
        runFileWrite('writeBytes', content, (bytes) => file.writeBytes(offset, bytes)),
    };
  };
  return stepNames;
}
