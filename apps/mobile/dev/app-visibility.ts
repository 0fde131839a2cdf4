function setVisibilityState(value: DocumentVisibilityState): void {
  Object.defineProperty(document, 'visibilityState', { value, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Sends the app to the background and back, as a visit to the system's settings does. */
export function simulateReturnToApp(): void {
  setVisibilityState('hidden');
  setVisibilityState('visible');
  Reflect.deleteProperty(document, 'visibilityState');
}
