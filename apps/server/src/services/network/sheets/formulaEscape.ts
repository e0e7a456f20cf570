/** The apostrophe that keeps exported text from running as a formula, and its removal on import. */

/** Also matches text that already starts with apostrophes, so that unescaping restores it exactly. */
export const NEEDS_FORMULA_ESCAPE = /^'*[=+\-@＝＋－＠]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && NEEDS_FORMULA_ESCAPE.test(text) ? text.slice(1) : text;
}
