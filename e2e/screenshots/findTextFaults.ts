/**
 * Runs in the page. Lists the displayed texts that are untranslated or outside the screen, and the
 * interface texts that are truncated. A title from the playlist may be truncated.
 */
export function findTextFaults({ texts, language }) {
  const isInterfaceText = (text, textLanguage) =>
    texts.some((entry) => entry[textLanguage] === text);

  function isInScrollView(element, overflowProperty) {
    if (!element) return false;
    const isScrollView = /auto|scroll/.test(getComputedStyle(element)[overflowProperty]);
    return isScrollView || isInScrollView(element.parentElement, overflowProperty);
  }

  function isOutsideScreen(element) {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    return (
      ((left < -1 || right > innerWidth + 1) && !isInScrollView(element, 'overflowX')) ||
      ((top < -1 || bottom > innerHeight + 1) && !isInScrollView(element, 'overflowY'))
    );
  }

  function isTruncated({ scrollWidth, clientWidth, scrollHeight, clientHeight }) {
    return scrollWidth > clientWidth || scrollHeight > clientHeight + 4;
  }

  function findFault(element) {
    const text = element.textContent;
    if (text.includes('[missing')) return 'untranslated';
    if (isInterfaceText(text, 'en') && !isInterfaceText(text, language)) return 'untranslated';
    if (isInterfaceText(text, language) && isTruncated(element)) return 'truncated';
    return isOutsideScreen(element) ? 'outside the screen' : null;
  }

  // react-native-web renders an outermost Text with dir="auto".
  return [...document.querySelectorAll('[dir="auto"]:not(input)')]
    .filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        findFault(element)
    )
    .map((element) => `${findFault(element)}: ${element.textContent}`);
}
