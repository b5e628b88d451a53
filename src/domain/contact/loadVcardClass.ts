/** Defers the library until first use. `import()` would make every caller asynchronous. */
export function loadVcardClass(): typeof import('vcf') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('vcf');
}
