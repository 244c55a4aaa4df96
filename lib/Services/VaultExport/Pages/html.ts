/** Markup that is safe to insert. `buildHtml` creates it from text. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | false | null | readonly HtmlValue[];

const renderValue = (value: HtmlValue): string => {
  if (value === false || value === null) {
    return '';
  }
  if (typeof value !== 'object') {
    return String(value).replace(
      /[&<>"']/g,
      text => `&#${text.charCodeAt(0)};`,
    );
  }
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
};

/**
 * A template tag that escapes every string, for text and for quoted attribute values. It is not
 * named `html`, because Prettier would then add white space to the templates.
 */
export const buildHtml = (
  literals: TemplateStringsArray,
  ...values: HtmlValue[]
): Html => ({
  markup: literals.reduce(
    (markup, literal, index) =>
      markup + renderValue(values[index - 1]) + literal,
  ),
});
