import fc from 'fast-check';

import { breakFormula } from './break-formula';
import { findFormulas } from './find-formulas';
import { estimateHeight } from './measure';
import { parseText } from './parse-text';
import { plainPreview } from './plain-preview';
import { blocksToHtml } from './to-html';
import { wordsOf } from './words';

const formulas = (text) => findFormulas(text).flatMap((piece) => piece.tex ?? []);
const spans = (text) => parseText(text).flatMap((block) => block.lines.flat());
const shown = (line) => line.map((span) => span.text ?? `«${span.tex}»`).join('');

describe('formulas', () => {
  it('finds all four delimiters and bare environments', () => {
    const text = String.raw`$a$, $$b$$, \(c\), \[d\], $ e $ and \begin{align*}f\end{align*}`;
    expect(findFormulas(text).filter(({ tex }) => tex)).toMatchObject([
      { kind: 'inline', tex: 'a' },
      { kind: 'display', tex: 'b' },
      { kind: 'inline', tex: 'c' },
      { kind: 'display', tex: 'd' },
      { kind: 'inline', tex: 'e' },
      { kind: 'display', tex: String.raw`\begin{align*}f\end{align*}` },
    ]);
  });

  it.each([
    '$5 and $10',
    'from $5-$10',
    '$5 + $10 = $15',
    'It costs 5$ or 10$.',
    'Price ($) against the cost ($)',
    '연필은 $5이고 공책은 $10이다.',
    '(A) $1,200.50\n(B) $900',
  ])('leaves %j as money', (text) => expect(formulas(text)).toEqual([]));

  it('tells money from maths in one sentence', () => {
    expect(formulas(String.raw`Pay $5 for $x$ pens, $\$2$ for $3$ and \$4 for $2y$.`)).toEqual([
      'x',
      String.raw`\$2`,
      '3',
      '2y',
    ]);
  });

  it('reads line breaks that are spelt out, and keeps \\neq', () => {
    expect(formulas(String.raw`Solve\n\n\[\nx \neq 1\n\]`)).toEqual([String.raw`x \neq 1`]);
  });

  it('leaves code alone', () => expect(formulas('`$a$` and\n```\n$b$\n```')).toEqual([]));

  it('typesets TeX that has no delimiters, without its label', () => {
    expect(shown(spans(String.raw`(A) 5 \sqrt{2} metres`))).toBe(
      String.raw`(A) «5 \sqrt{2}» metres`,
    );
    expect(shown(spans(String.raw`Open C:\notes\a1`))).toBe(String.raw`Open C:\notes\a1`);
  });

  it('lets a long formula wrap after its outermost relations only', () => {
    expect(breakFormula(String.raw`\sum_{k=1}^{n} P(X=k) = 1 + 2 + 3 + 4 + 5`)).toEqual([
      String.raw`\sum_{k=1}^{n} P(X=k) ={}`,
      ' 1 + 2 + 3 + 4 + 5',
    ]);
  });

  it('keeps particles and punctuation with their formula', () => {
    expect(wordsOf(spans('함수 $f$의 값 ($x$, 已知$y$，则')).map(shown)).toEqual([
      '함수 ',
      '«f»의 ',
      '값 ',
      '(«x», ',
      '已',
      '知',
      '«y»，',
      '则',
    ]);
  });
});

describe('Markdown', () => {
  it('bolds next to a Korean particle, and around maths', () => {
    expect(spans('**확률(P)**은 **$a_1 * b_2$ 이다**')).toEqual([
      { kind: 'text', text: '확률(P)', bold: true },
      { kind: 'text', text: '은 ' },
      { kind: 'maths', tex: 'a_1 * b_2' },
      { kind: 'text', text: ' 이다', bold: true },
    ]);
  });

  it.each([
    '2*3*4 and a*b*c and 2**3**4',
    'ㄱ~ㄹ, 60~75%',
    'Fill ____ and a_1, b_2_',
    '<보기> <b>x</b> <img src=x onerror=alert(1)> &amp; &#65;',
    '[a](https://example.com) ![b](https://example.com/b.png) www.example.com',
    '[가]: 사과',
  ])('shows %j as typed', (text) => expect(shown(spans(text))).toBe(text));

  it('keeps line breaks, and the numbers that a list was written with', () => {
    expect(parseText('a\nb')[0].lines).toHaveLength(2);
    expect(parseText('3. a\n7. b')[0].items.map(({ label }) => label)).toEqual(['3.', '7.']);
    expect(shown(spans('25. Find $x$.'))).toBe('25. Find «x».');
  });

  it('sets choices side by side only when all are short', () => {
    const kinds = (text) => parseText(text).map(({ kind }) => kind);
    expect(kinds('Find x.\n(A) 1\n(B) $\\frac12$\n(C) 3')).toEqual(['paragraph', 'choices']);
    expect(kinds('Find x.\nA. It cannot be known\nB. 2\nC. 3\nD. 4')).toEqual(['paragraph']);
  });

  it('reads tables, and drops no cell of a ragged one', () => {
    expect(parseText('| $|x|$ | b |\n|---|---|\n| 1 | 2 |')[0].rows.flat()).toHaveLength(4);
    expect(shown(spans('| a | b |\n|---|---|\n| 1 | 2 | extra |'))).toContain('extra');
  });
});

describe('LaTeX around the maths', () => {
  it('sets short numbered choices side by side', () => {
    const [, block] = parseText(
      String.raw`값은? \begin{itemize} \item[1] \frac{1}{4} \item[2] 36 \item[3] 40 \end{itemize}`,
    );
    expect(block.choices.map(shown)).toEqual([String.raw`① «\frac{1}{4}»`, '② 36', '③ 40']);
  });

  it('reads a tabular with merged cells', () => {
    const [table] = parseText(
      String.raw`\begin{tabular}{|c|c|}\hline\multicolumn{2}{c}{Fish} \\\hline8 & $x$ \\\hline\end{tabular}`,
    );
    expect(table.rows.map((row) => row.map(({ columns }) => columns))).toEqual([[2], [1, 1]]);
  });
});

it.each([
  [String.raw`**Find** $\frac{x^2+1}{\sqrt{2}} \leq \pi$`, 'Find (x²+1)/√2 ≤ π'],
  [String.raw`$\mathrm{H}_{2}\mathrm{O}$ at $90^\circ$`, 'H₂O at 90°'],
  [String.raw`$\frac{\mathrm{d}y}{\mathrm{d}x}$ of $\left\{a_{n}\right\}$`, 'dy/dx of {aₙ}'],
  [String.raw`-\frac{1}{7}`, '-1/7'],
  ['$5 and\n$10', '$5 and $10'],
])('previews %j as %j', (text, plain) => expect(plainPreview(text)).toBe(plain));

describe('any text', () => {
  const run = (text) => {
    const blocks = parseText(text);
    expect(estimateHeight(blocks, 30)).toBeGreaterThanOrEqual(0);
    plainPreview(text);
    return blocksToHtml(blocks, 30);
  };

  it('keeps its words and stays text', () => {
    const scraps = String.raw`$ $$ \( \) \[ \] ** * { } | - > # 1. \\ & <script> \frac \item 낱`
      .split(' ')
      .concat('\n', '\n\n', ' ', '`', '|-|-|', '\\begin{itemize}', '\\end{itemize}');
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...scraps), { maxLength: 30, size: 'max' }), (parts) => {
        const html = run(parts.join(''));
        expect(html).not.toMatch(/<script|[\uFDD0\uFDD1]/);
        expect(html.split('낱')).toHaveLength(parts.join('').split('낱').length);
      }),
      { numRuns: 500 },
    );
  });

  it.each(['>', '- ', '*', '**a ', '$', '\\(', '{', '\\pi ', '1 ', '\\begin{itemize}', '\\frac{'])(
    'survives the longest run of %j',
    (scrap) => expect(run(scrap.repeat(20_000 / scrap.length))).toContain('class="text"'),
  );
});
