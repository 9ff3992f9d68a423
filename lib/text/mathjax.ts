import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html';
import { TeX } from 'mathjax-full/js/input/tex';
import 'mathjax-full/js/input/tex/ams/AmsConfiguration';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration';
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration';
import 'mathjax-full/js/input/tex/color/ColorConfiguration';
import 'mathjax-full/js/input/tex/gensymb/GensymbConfiguration';
import 'mathjax-full/js/input/tex/mhchem/MhchemConfiguration';
import 'mathjax-full/js/input/tex/textmacros/TextMacrosConfiguration';
import { mathjax } from 'mathjax-full/js/mathjax';
import { SVG } from 'mathjax-full/js/output/svg';

RegisterHTMLHandler(liteAdaptor());

const input = new TeX({
  // Not `newcommand`, whose definitions would carry over from one question to the next.
  packages: ['base', 'ams', 'boldsymbol', 'cancel', 'color', 'gensymb', 'mhchem', 'textmacros'],
  // Left alone, MathJax draws its error message in place of the formula.
  formatError: (_jax: unknown, error: unknown) => {
    throw error;
  },
});

const converter = mathjax.document('', {
  InputJax: input,
  OutputJax: new SVG({ fontCache: 'none' }),
});

/** The formula's `svg` element. Throws on bad TeX. */
export function texToSvg(tex: string, display: boolean): LiteElement {
  input.reset();
  return converter.convert(tex, { display }).children[0];
}
