export const CHOICE_CONTROLS =
  '[role=tab], [role=radio], [role=checkbox], [role=switch]';

/** On a phone, Space presses any focused control; on the web, only buttons. */
export const pressOnSpace = () =>
  document.addEventListener('keydown', event => {
    const {key, target, repeat} = event;
    if (
      key === ' ' &&
      target instanceof HTMLDivElement &&
      target.matches(CHOICE_CONTROLS)
    ) {
      event.preventDefault();
      if (!repeat) {
        target.click();
      }
    }
  });
