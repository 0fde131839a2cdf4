/** react-native-web lacks `submitBehavior`, so Return would add a line to a wrapping title. */
export function installReturnKeyHandler(): void {
  document.addEventListener(
    'keydown',
    (event) => {
      const { key, target } = event;
      if (key !== 'Enter' || !(target instanceof HTMLTextAreaElement) || !target.enterKeyHint)
        return;

      event.preventDefault();
      const inputs = [...document.querySelectorAll('textarea')];
      if (target.enterKeyHint === 'next') inputs[inputs.indexOf(target) + 1]?.focus();
      else target.blur();
    },
    { capture: true },
  );
}
