/*
 * A model that writes TeX inside JSON sometimes forgets to double a backslash. `\sqrt` is then no
 * JSON at all, while `\frac`, `\times` and `\neq` parse as a control code and some letters.
 */

const BACKSLASH = /\\(["\\/bfnrt]|u[\da-fA-F]{4})?/g;

const DISPLAY_MATHS = /\$\$[^$]+\$\$|\\\[[^]+?\\\]/;
/** No digit follows a closing `$`, which keeps prices out. */
const INLINE_MATHS = /\\\([^]+?\\\)|\$[^$]+\$(?!\d)/;
const MATHS = new RegExp(`(${DISPLAY_MATHS.source})|${INLINE_MATHS.source}`, 'g');

/** No text has a backspace, form feed or bare return before a letter, or a tab before these. */
const ALWAYS_A_COMMAND =
  /[\b\f\r](?=[a-zA-Z])|\t(?=ext[a-z]*\s*[{\\]|frac|riangle|(?:imes|heta|herefore|anh?|au|ag|op?|ilde|binom)(?![a-z]))/g;
/** Line breaks are everywhere, so these count inside a formula only. */
const COMMAND_IN_MATHS =
  /\n(?=(?:eq|eg|abla|ot|otin|mid|leq|geq|less|gtr|sim|cong|exists|parallel|subseteq|earrow)(?![a-z]))/g;
/** In a display, these could as well be a new line that starts with the variable e, i or u. */
const SHORT_COMMAND = /\n(?=[eiu](?![a-z]))/g;

/** The two characters that JSON writes for a control code. */
const asTyped = (control: string) => JSON.stringify(control).slice(1, -1);

const restoreCommands = (text: string): string =>
  text.replace(ALWAYS_A_COMMAND, asTyped).replace(MATHS, (formula, display?: string) => {
    const restored = formula.replace(COMMAND_IN_MATHS, asTyped);
    return display ? restored : restored.replace(SHORT_COMMAND, asTyped);
  });

/** `JSON.parse` that keeps TeX whole. It throws on anything else that is not JSON. */
export const parseJsonWithTex = (json: string): unknown =>
  JSON.parse(
    json.replace(BACKSLASH, (escape, known?: string) => (known ? escape : '\\\\')),
    (_name, value: unknown) => (typeof value === 'string' ? restoreCommands(value) : value),
  );
