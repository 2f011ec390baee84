/**
 * Runs in the page. Lists the displayed texts that are untranslated or outside the safe area, and
 * the interface texts that are truncated. A title from the playlist may be truncated.
 */
export function findTextFaults({ textsJson, language, insets }) {
  const texts = JSON.parse(textsJson);
  const isInterfaceText = (text, textLanguage) =>
    texts.some((entry) => entry[textLanguage] === text);

  function isInScrollView(element, overflowProperty) {
    if (!element) return false;
    const isScrollView = /auto|scroll/.test(getComputedStyle(element)[overflowProperty]);
    return isScrollView || isInScrollView(element.parentElement, overflowProperty);
  }

  function isOutsideSafeArea(element) {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    const overflowX = Math.max(insets.left - left, right - (innerWidth - insets.right));
    const overflowY = Math.max(insets.top - top, bottom - (innerHeight - insets.bottom));
    return (
      (overflowX > 1 && !isInScrollView(element, 'overflowX')) ||
      (overflowY > 1 && !isInScrollView(element, 'overflowY'))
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
    return isOutsideSafeArea(element) ? 'outside the safe area' : null;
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
