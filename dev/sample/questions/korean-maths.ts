import { cycle } from '@/dev/sample/random';

import { numberChoice, tex, type Exercise } from './exercise';

/** Whole-number triangles with 60° between the first two sides. */
const TRIANGLES = [
  [5, 8, 7],
  [8, 15, 13],
  [10, 16, 14],
  [7, 15, 13],
  [16, 21, 19],
  [15, 24, 21],
] as const;

function cosineRule(n: number): Exercise {
  const [b, c, a] = cycle(TRIANGLES, n);
  return {
    title: '코사인법칙',
    tags: ['삼각함수'],
    level: 2,
    cause: 'calculation',
    prompt: tex`그림과 같이 $\overline{AB} = ${c}$, $\overline{AC} = ${b}$, $\angle A = 60^\circ$인 삼각형 $ABC$에서 선분 $BC$의 길이를 구하시오. [3점]`,
    figure: {
      width: 280,
      height: 165,
      lines: 'M25 140H255L95 19ZM51 140A26 26 0 0 0 38 117',
      labels: [
        ['A', 12, 144],
        ['B', 268, 144],
        ['C', 95, 7],
        ['60°', 70, 122],
        [`${b}`, 44, 72],
        [`${c}`, 140, 155],
      ],
    },
    answer: `${a}`,
    working: {
      right: [`a^2 = ${b * b} + ${c * c} - ${2 * b * c} cos 60°`, `= ${a * a}`, `a = ${a}`],
      wrong: [`a^2 = ${b * b} + ${c * c} - ${2 * b * c}`, `= ${(c - b) ** 2}`, `a = ${c - b}`],
    },
  };
}

function arithmeticSeries(n: number): Exercise {
  const [first, step] = [n + 2, 3 + (n % 3)];
  const sum = 10 * first + 45 * step;
  const terms = `4d = ${4 * step} → d = ${step},  a_1 = ${first}`;
  return {
    title: '등차수열의 합',
    tags: ['수열'],
    level: 3,
    cause: 'calculation',
    prompt: tex`등차수열 $\{a_n\}$에 대하여 $a_3 = ${first + 2 * step}$, $a_7 = ${first + 6 * step}$일 때, $\displaystyle\sum_{k=1}^{10} a_k$의 값은? [3점]`,
    ...numberChoice(sum, 5 * step, n),
    note: '합 공식에는 n이 아니라 n − 1이 들어간다.',
    explanationText: tex`$a_7 - a_3 = 4d = ${4 * step}$에서 $d = ${step}$, $a_1 = ${first}$이다.

$$S_{10} = \frac{10(2 \times ${first} + 9 \times ${step})}{2} = ${sum}$$`,
    working: {
      right: [terms, `S = 5(${2 * first} + 9 × ${step})`, `= ${sum}`],
      wrong: [terms, `S = 5(${2 * first} + 10 × ${step})`, `= ${sum + 5 * step}`],
    },
  };
}

function logarithmEquation(n: number): Exercise {
  const [high, low] = [3 + (n % 3), 1 + (n % 2)];
  const [root, other] = [2 ** high, 2 ** low];
  const factors = [`x(x - ${root - other}) = ${root * other}`, `(x - ${root})(x + ${other}) = 0`];
  return {
    title: '로그방정식',
    tags: ['지수와 로그'],
    level: 3,
    cause: 'concept',
    prompt: tex`다음 방정식을 만족시키는 모든 실수 $x$의 값의 합을 구하시오. [3점]
$\log_2 x + \log_2 (x - ${root - other}) = ${high + low}$`,
    answer: `${root}`,
    note: '진수 조건부터 확인하기!',
    working: {
      right: [...factors, `x > ${root - other} → x = ${root}`],
      wrong: [...factors, `${root} - ${other} = ${root - other}`],
    },
  };
}

function binomialVariance(n: number): Exercise {
  const mean = 6 * (n + 2);
  const variance = (mean * 2) / 3;
  const found = `V(X) = ${mean} × 2/3 = ${variance}`;
  return {
    title: '이항분포의 분산',
    tags: ['확률분포'],
    level: 4,
    category: 'resolve',
    prompt: tex`확률변수 $X$가 이항분포 $\mathrm{B}\left(n, \frac{1}{3}\right)$을 따르고 $\mathrm{E}(X) = ${mean}$일 때, $\mathrm{V}(3X + 1)$의 값은? [4점]`,
    ...numberChoice(9 * variance, 12, n + 3),
    working: {
      right: [found, `V(3X + 1) = 9 × ${variance}`, `= ${9 * variance}`],
      wrong: [found, `V(3X + 1) = 3 × ${variance}`, `= ${3 * variance}`],
    },
  };
}

export const koreanMaths = [cosineRule, arithmeticSeries, logarithmEquation, binomialVariance];
