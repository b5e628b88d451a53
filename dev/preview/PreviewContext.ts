import type { Services } from '../../src/services/Services';
import type { BrowserPlatform } from '../browser/createBrowserPlatform';

export interface PreviewContext {
  readonly platform: BrowserPlatform;
  readonly services: Services;
}

declare global {
  interface Window {
    /** Gives the browser console and the end-to-end tests control of the fakes. */
    preview: PreviewContext;
    /** If defined before the page loads, runs after the scenario and before the first render. */
    configurePreview?: (context: PreviewContext) => unknown;
  }
}
