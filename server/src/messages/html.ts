import escapeHtml from 'escape-html';

/** Markup that `html` inserts unchanged. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = string | Html | undefined | HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return value instanceof Html ? value.markup : escapeHtml(value ?? '');
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: literals }, ...values.map(toMarkup)));
}
