import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

const MINIMUM_TARGET_SIZE = 44;

/** The axe rules that also hold on a phone: roles, labels, states and contrast. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-tab-name',
  'aria-toggle-field-name',
  'aria-valid-attr-value',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

/** The phone's status bar and the pages inside a web view are not the app's. */
const EXCLUDED_SELECTOR = '.status-bar, iframe';

const findAxeViolations = async (page: Page): Promise<string[]> => {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({
      runOnly: AXE_RULES,
      iframes: false,
      resultTypes: ['violations'],
      selectors: false,
    })
    .exclude(EXCLUDED_SELECTOR)
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary = ''}) => {
      const element = html.replace(/ (class|style|dir)="[^"]*"/g, '');
      const cause = failureSummary.split('\n')[1]?.trim();
      return `${id}: ${element.slice(0, 160)}: ${cause}`;
    }),
  );
};

/** Runs in the page. `hitSlop` has no effect there, so it does not count. */
const findTargetViolations = (minimumSize: number): string[] => {
  const controlSelector =
    'a, button, input, textarea, [tabindex="0"], [role="slider"]';

  const isReachable = (element: Element) => {
    const {x, y, width, height} = element.getBoundingClientRect();
    return (
      !element.closest('[aria-hidden="true"]') &&
      element.contains(document.elementFromPoint(x + width / 2, y + height / 2))
    );
  };

  // A link inside a sentence and the system's switch have the sizes that the platform gives them.
  const hasPlatformSize = (element: Element) =>
    getComputedStyle(element).display === 'inline' ||
    element.matches('input[role="switch"]');

  // react-native-web's Modal makes its focus guards and its content focusable.
  const isControl = (element: Element) =>
    !element.matches('[role="none"], [role="presentation"], [role="dialog"]');

  return [...document.querySelectorAll<HTMLElement>(controlSelector)]
    .filter(element => isControl(element) && isReachable(element))
    .flatMap(element => {
      const name = element.ariaLabel ?? element.innerText.slice(0, 60);
      const {offsetWidth: width, offsetHeight: height} = element;
      const violations = [];
      if (element.matches('div:not([role]), span:not([role])')) {
        violations.push(`control-role: "${name}" has no role`);
      }
      if (Math.min(width, height) < minimumSize && !hasPlatformSize(element)) {
        violations.push(`target-size: "${name}" is ${width}x${height} points`);
      }
      return violations;
    });
};

/** Checks what is on screen: roles, labels, contrast and 44-point targets. */
export const findAccessibilityViolations = async (
  page: Page,
): Promise<string[]> => [
  ...(await findAxeViolations(page)),
  ...(await page.evaluate(findTargetViolations, MINIMUM_TARGET_SIZE)),
];
