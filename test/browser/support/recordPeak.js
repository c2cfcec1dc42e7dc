/** Watches the first number in an element's animated inline style. Returns a getter of its maximum. */
export async function recordPeak(locator, styleName) {
  await locator.evaluate((element, name) => {
    element.peak = 0;
    const observer = new MutationObserver(() => {
      element.peak = Math.max(element.peak, Number(/[\d.]+(e-\d+)?/.exec(element.style[name])[0]));
    });
    observer.observe(element, { attributeFilter: ['style'] });
  }, styleName);
  return () => locator.evaluate((element) => element.peak);
}
