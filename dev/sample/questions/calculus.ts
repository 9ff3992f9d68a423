import { fraction, numberChoice, tex, type Exercise } from './exercise';

function areaBetweenCurves(n: number): Exercise {
  const k = n + 3;
  const answer = fraction(k ** 3, 6);
  const limits = `x^2 = ${k}x → x = 0, ${k}`;
  return {
    title: 'Area between curves',
    tags: ['integration', 'area'],
    level: 3,
    cause: 'concept',
    prompt: `Find the area of the region enclosed by the curve $y = x^2$ and the line $y = ${k}x$.`,
    figure: {
      width: 260,
      height: 170,
      lines: 'M10 145H245M70 165V5M30 131Q115 191 200 0M55 160L205 10',
      shaded: 'M70 145Q129 145 187 28Z',
      labels: [
        ['O', 84, 157],
        ['x', 250, 155],
        ['y', 58, 8],
        ['y = x²', 192, 90],
        [`y = ${k}x`, 112, 62],
      ],
    },
    answer,
    note: 'Always top curve minus bottom curve.',
    explanationText: tex`The graphs meet where $x^2 = ${k}x$, at $x = 0$ and $x = ${k}$. Between them the line is on top, so the area is

$$\int_0^{${k}} (${k}x - x^2)\,dx = \frac{${k ** 3}}{2} - \frac{${k ** 3}}{3} = ${answer}$$`,
    working: {
      right: [limits, `A = ∫(${k}x - x^2) dx`, `= ${k ** 3}/2 - ${k ** 3}/3`, `= ${answer}`],
      wrong: [limits, 'A = ∫x^2 dx', `= ${fraction(k ** 3, 3)}`],
    },
  };
}

function byParts(n: number): Exercise {
  const k = n + 3;
  const parts = `u = x,  dv = e^${k}^x dx`;
  return {
    title: 'Integration by parts',
    tags: ['integration'],
    level: 4,
    cause: 'calculation',
    prompt: tex`Use integration by parts to find the exact value of
$\displaystyle \int_0^1 x\,e^{${k}x}\,dx$
Give your answer as a single fraction in terms of $e$.`,
    answer: `(${k - 1}e${'⁰¹²³⁴⁵⁶⁷⁸⁹'.charAt(k)} + 1)/${k * k}`,
    note: 'e⁰ is 1, not 0. Write the lower limit out.',
    explanationText: tex`Take $u = x$ and $dv = e^{${k}x}\,dx$.

$$\left[\frac{x e^{${k}x}}{${k}} - \frac{e^{${k}x}}{${k * k}}\right]_0^1 = \frac{${k - 1}e^{${k}} + 1}{${k * k}}$$`,
    working: {
      right: [parts, `e^${k}/${k} - (e^${k} - 1)/${k * k}`, `= (${k - 1}e^${k} + 1)/${k * k}`],
      wrong: [parts, `e^${k}/${k} - e^${k}/${k * k}`, `= ${k - 1}e^${k}/${k * k}`],
    },
  };
}

function localMaximum(n: number): Exercise {
  const [a, c] = [2 + (n % 3), 5 + n];
  const peak = 2 * a ** 3 + c;
  const slope = `f'(x) = 3x^2 - ${3 * a * a} = 0`;
  return {
    title: 'Local maximum of a cubic',
    tags: ['derivatives'],
    level: 2,
    cause: 'misread',
    prompt: `The function $f$ is defined for all real $x$ by $f(x) = x^3 - ${3 * a * a}x + ${c}$. What is the local maximum value of $f$?`,
    ...numberChoice(peak, 4, n),
    working: {
      right: [slope, `max at x = -${a}`, `f(-${a}) = ${peak}`],
      wrong: [slope, `x = ${a}`, `f(${a}) = ${c - 2 * a ** 3}`],
    },
  };
}

function trigonometricLimit(n: number): Exercise {
  const k = 2 * n + 4;
  return {
    title: 'A trigonometric limit',
    tags: ['limits'],
    level: 2,
    category: 'resolve',
    textOnly: true,
    prompt: tex`Without using l’Hôpital’s rule, evaluate $\lim_{x \to 0} \frac{1 - \cos ${k}x}{x^2}$.`,
    answer: `${(k * k) / 2}`,
    explanationText: tex`Since $1 - \cos ${k}x = 2\sin^2 ${k / 2}x$ and $\frac{\sin ${k / 2}x}{x} \to ${k / 2}$, the limit is $2 \times ${k / 2}^2 = ${(k * k) / 2}$.`,
    working: {
      right: [`1 - cos ${k}x = 2 sin^2 ${k / 2}x`, `2 × ${k / 2}^2`, `= ${(k * k) / 2}`],
      wrong: [`1 - cos ${k}x = sin^2 ${k}x`, `= ${k * k}`],
    },
  };
}

export const calculus = [areaBetweenCurves, byParts, localMaximum, trigonometricLimit];
