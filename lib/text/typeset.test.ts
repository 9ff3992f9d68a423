import { parseText } from './parse-text';
import { blocksToHtml } from './to-html';
import { typeset } from './typeset';

const html = (text) => blocksToHtml(parseText(text), 30);

it('says how far a formula hangs below the baseline', () => {
  expect(typeset('x').depth).toBeLessThan(0.05);
  expect(typeset('y').depth).toBeGreaterThan(0.2);
  expect(typeset('\\frac12', true).height).toBeGreaterThan(typeset('\\frac12').height);
});

it('shows bad TeX as its source', () => {
  expect(typeset('\\frac{1}{')).toBeNull();
  expect(html('$\\nosuch{a<b}$')).toContain('<code>\\nosuch{a&lt;b}</code>');
});

it('strokes frames and table rules, which would be black blocks if filled', () => {
  const boxed = typeset('\\boxed{x}');
  const table = typeset('\\begin{array}{|c|c|}\\hline a&b\\\\\\hline\\end{array}');
  expect([boxed.bars, table.bars]).toEqual(['', '']);
  expect(boxed.strokes && table.strokes).toBeTruthy();
});

it('hands Hangul to the system font', () => {
  const { lettering } = typeset('x\\text{의 값}');
  expect(lettering.map(({ text }) => text)).toEqual(['의', '값']);
  expect(lettering[1].x).toBeGreaterThan(lettering[0].x + lettering[0].size);
});

it('keeps what follows a percent sign, and an equation number', () => {
  expect(typeset('5% + 1').width).toBe(typeset('5\\% + 1').width);
  expect(typeset('x \\tag{1}', true).width).toBeGreaterThan(typeset('x', true).width);
});

it('lets no address through, and no definition reach the next formula', () => {
  const page = html(
    String.raw`$\mmlToken{mi}[href="https://example.com"]{x}$ $\color{url(https://example.com)}y$`,
  );
  expect(page).toContain('<svg');
  expect(page).not.toContain('example.com');

  const before = typeset('\\sin a').width;
  typeset('\\DeclareMathOperator{\\sin}{somethingelse} x');
  typeset('\\def\\sin{somethingelse} x');
  expect(typeset('\\sin  a').width).toBe(before);
});
