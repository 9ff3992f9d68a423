import { numberChoice, tex, type Exercise } from './exercise';

function slope(n: number): Exercise {
  const [mass, acceleration] = [n + 4, 2 + (n % 3)];
  const friction = mass * (5 - acceleration);
  const pull = `mg sin 30° = ${5 * mass} N`;
  return {
    title: 'Block on a rough slope',
    tags: ['mechanics', 'friction'],
    level: 3,
    cause: 'concept',
    prompt: tex`A block of mass ${mass} kg slides down a slope inclined at $30^\circ$, against a frictional force of ${friction} N. Taking $g = 10\ \mathrm{m/s^2}$, find its acceleration.`,
    figure: {
      width: 280,
      height: 150,
      lines: 'M20 145H260V6ZM62 145A42 42 0 0 0 56 124M150 70L133 41L178 15L195 44',
      shaded: 'M150 70L133 41L178 15L195 44Z',
      labels: [
        ['30°', 84, 131],
        [`${mass} kg`, 112, 22],
      ],
    },
    answer: `${acceleration} m/s²`,
    note: 'Friction opposes the motion, so it points up the slope.',
    explanationText: tex`Along the slope, the weight gives $mg\sin 30^\circ = ${5 * mass}$ N and friction takes away ${friction} N.

$$a = \frac{${5 * mass} - ${friction}}{${mass}} = ${acceleration}\ \mathrm{m/s^2}$$`,
    working: {
      right: [pull, `${5 * mass} - ${friction} = ${mass}a`, `a = ${acceleration} m/s^2`],
      wrong: [pull, `${5 * mass} + ${friction} = ${mass}a`, `a = ${10 - acceleration} m/s^2`],
    },
  };
}

function circuit(n: number): Exercise {
  const [series, branch] = [n + 2, 1 + (n % 2)];
  const volts = 3 * branch * (series + 2);
  const total = [
    `R = ${series} + 2 = ${series + 2}`,
    `I = ${volts}/${series + 2} = ${3 * branch} A`,
  ];
  return {
    title: 'Current in a branch',
    tags: ['circuits'],
    level: 3,
    cause: 'calculation',
    prompt: tex`The battery in this circuit has no internal resistance. Find the current in the $6\,\Omega$ resistor.`,
    figure: {
      width: 340,
      height: 165,
      lines:
        'M160 135H10V55H50M50 46h60v18h-60ZM110 55H170M205 30H170V80H205M205 21h60v18h-60ZM205 71h60v18h-60ZM265 30H300V80H265M300 55H330V135H170M160 119v32M170 127v16',
      labels: [
        [`${series} Ω`, 80, 33],
        ['6 Ω', 235, 9],
        ['3 Ω', 235, 103],
        [`${volts} V`, 128, 152],
      ],
    },
    answer: `${branch} A`,
    working: {
      right: [...total, `I × 1/3 = ${branch} A`],
      wrong: [...total, `I × 2/3 = ${2 * branch} A`],
    },
  };
}

function projectile(n: number): Exercise {
  const [seconds, speed] = [2 + (n % 3), 12 + 2 * n];
  const height = 5 * seconds ** 2;
  return {
    title: 'Thrown from a cliff',
    tags: ['mechanics', 'projectiles'],
    level: 2,
    cause: 'time',
    prompt: tex`A stone is thrown horizontally at ${speed} m/s from a cliff ${height} m above the sea. How many metres from the foot of the cliff does it land? Ignore air resistance and take $g = 10\ \mathrm{m/s^2}$.`,
    ...numberChoice(speed * seconds, 5, n + 2),
    working: {
      right: [
        `${height} = 5t^2 → t = ${seconds}`,
        `x = ${speed} × ${seconds}`,
        `= ${speed * seconds} m`,
      ],
      wrong: [`${height} = 5t → t = ${seconds ** 2}`, `x = ${speed * seconds ** 2} m`],
    },
  };
}

export const physics = [slope, circuit, projectile];
