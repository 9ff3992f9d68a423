import type { Prompt } from '@/lib/ai/prompts';
import type { Explanation, SimilarProblem, Transcript, WorkingCheck } from '@/lib/ai/replies';

const transcribe: Transcript = {
  question:
    'Evaluate $\\int_0^1 x e^{2x}\\,dx$.\n\n' +
    '① $\\frac{e^2 - 1}{4}$\n② $\\frac{e^2 + 1}{4}$\n③ $\\frac{e^2}{2}$\n④ $\\frac{1}{2}$',
  explanation: 'Integrate by parts with $u = x$ and $dv = e^{2x}\\,dx$. The answer is ②.',
  needsFigure: false,
  tags: ['integration by parts', 'definite integrals'],
};

const explain: Explanation = {
  steps: [
    'The integrand is a product, and $x$ gets simpler when differentiated. Take $u = x$ and $dv = e^{2x}\\,dx$, so that $v = \\frac{1}{2}e^{2x}$.',
    'Apply **integration by parts**: $$\\int_0^1 x e^{2x}\\,dx = \\left[\\frac{x}{2}e^{2x}\\right]_0^1 - \\frac{1}{2}\\int_0^1 e^{2x}\\,dx$$',
    'Put in both limits. The lower one matters, because $e^0 \\neq 0$: $$\\frac{e^2}{2} - \\frac{1}{2} \\times \\frac{e^2 - 1}{2}$$',
  ],
  answer: '② $\\frac{e^2 + 1}{4}$. Choice ① comes from losing a minus sign at the lower limit.',
  takeaway: 'When a polynomial multiplies an exponential, differentiate the polynomial.',
  hint: 'One of the two factors gets simpler when you differentiate it. Which rule lets you use that?',
};

const problems: SimilarProblem[] = [
  {
    title: 'A falling exponential',
    question: 'Evaluate $\\int_0^1 x e^{-x}\\,dx$.',
    solution:
      'With $u = x$ and $v = -e^{-x}$: $$\\left[-x e^{-x}\\right]_0^1 + \\int_0^1 e^{-x}\\,dx = 1 - \\frac{2}{e}$$',
    answer: '$1 - \\frac{2}{e}$',
  },
  {
    title: 'Distance from a velocity',
    question:
      'A particle moves along a line with velocity $v(t) = t \\sin t$. How far does it travel between $t = 0$ and $t = \\pi$?',
    solution:
      'The velocity is never negative here, so the distance is $$\\int_0^\\pi t \\sin t\\,dt = \\left[\\sin t - t \\cos t\\right]_0^\\pi = \\pi$$',
    answer: '$\\pi$',
  },
  {
    title: 'A squared factor',
    question: 'Evaluate $\\int_0^1 x^2 e^x\\,dx$.',
    solution: 'Integrate by parts twice: $$\\left[(x^2 - 2x + 2)e^x\\right]_0^1 = e - 2$$',
    answer: '$e - 2$',
  },
];

const check: WorkingCheck = {
  summary: 'Integration by parts is the right method, and $u = x$ is the right choice.',
  verdict: 'mistake',
  wrongStep: '$v = 2e^{2x}$',
  reason: 'You differentiated $e^{2x}$ here. Integrating it divides by 2.',
  nextStep: 'Use $v = \\frac{1}{2}e^{2x}$, and work through the formula again.',
  cause: 'calculation',
};

/** What the fake says to each task, whatever the question. */
export const CANNED_REPLIES = {
  test: 'OK',
  transcribe,
  explain,
  similar: { problems },
  check,
} satisfies Record<Prompt['task'], unknown>;
