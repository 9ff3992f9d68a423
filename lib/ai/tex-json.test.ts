import fc from 'fast-check';

import { parseJsonWithTex } from './tex-json';

const { raw } = String;

test.each([
  raw`$\frac{a}{b} \times 2 \neq 0$`,
  raw`$\left(\beta + \theta\right) \ne \rho$, so $\nu \to \tau$`,
  raw`$$\sqrt{x} \notin \{1, 2\} \text{ or } \nabla f = \alpha\,\tan x$$`,
  raw`\(x \neq 1\) and \[\bar{x} \rightarrow \binom{n}{2}\]`,
  '$\\underline{x}$',
  raw`① \frac{1}{4}`,
])('restores TeX written with single backslashes: %s', (tex) => {
  expect(parseJsonWithTex(`{"steps":["${tex}"]}`)).toEqual({ steps: [tex] });
});

test.each([
  'First line\nequal parts\nnot a command\n\ttabbed',
  'd) $4\ne) $5',
  'It costs $5 and\ne) $10',
  'Substitute $$\nu = x^2\n$$ and $$\ne^x\n$$',
  '$$\\begin{cases} 1 \\\\\ni + 1 \\end{cases}$$',
  '$x$\ni) first\nii) second $y$',
  'Windows\r\nlines "quoted" 확률 \u2028',
])('leaves well-formed JSON alone: %j', (text) => {
  expect(parseJsonWithTex(JSON.stringify(text))).toBe(text);
});

test('agrees with JSON.parse on any text without control codes', () => {
  fc.assert(
    fc.property(fc.array(fc.string()), (texts) => {
      expect(parseJsonWithTex(JSON.stringify(texts))).toEqual(texts);
    }),
  );
});

test('throws on JSON that is broken in another way', () => {
  expect(() => parseJsonWithTex('{"question": "cut')).toThrow();
});
