import { createExamplePackFile } from '../scenarios/examplePack';
import { downloadFile } from './downloadFile';

const MIN_DESKTOP_WIDTH_PX = 760;

/**
 * Selects the layout of public/index.html. The desktop layout loads the same page in a phone-sized
 * iframe, so that the app reads a phone's window dimensions.
 */
export function setUpPage(): 'desktop' | 'phone' {
  const layout = window.innerWidth >= MIN_DESKTOP_WIDTH_PX ? 'desktop' : 'phone';
  document.body.dataset.layout = layout;
  if (layout === 'desktop') {
    // Browsers refuse to nest a page in an iframe with an identical URL.
    const frameUrl = new URL(window.location.href);
    frameUrl.searchParams.append('frame', 'phone');
    document.querySelector('iframe')?.setAttribute('src', frameUrl.href);
  }
  for (const button of document.querySelectorAll('.example-pack')) {
    button.addEventListener('click', () => downloadFile(createExamplePackFile()));
  }
  return layout;
}
