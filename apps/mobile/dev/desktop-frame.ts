import './desktop-frame.css';

const MIN_DESKTOP_WIDTH = 760;
const PANEL_ELEMENT_ID = 'control-panel';

export function isDesktopWindow(): boolean {
  return window.parent === window && window.innerWidth >= MIN_DESKTOP_WIDTH;
}

/** Loads the page again in a phone-sized iframe, so that the app measures a phone's window. */
export function renderDesktopFrame(): void {
  const frame = document.createElement('iframe');
  frame.title = 'Starwend';
  frame.src = window.location.href;
  const panel = document.createElement('aside');
  panel.id = PANEL_ELEMENT_ID;

  document.body.className = 'desktop';
  document.body.replaceChildren(frame, panel);
}

/** Returns `null` if the app is not inside the desktop frame. */
export function getPanelElement(): HTMLElement | null {
  return window.parent.document.getElementById(PANEL_ELEMENT_ID);
}
