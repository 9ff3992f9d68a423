import { multipleChoice, tex, type Exercise } from './exercise';

function titration(n: number): Exercise {
  const volume = 20 + 5 * n;
  const base = `NaOH: 0.20 × ${volume} = ${volume / 5} mmol`;
  return {
    title: 'Titrating sulfuric acid',
    tags: ['moles', 'acids'],
    level: 3,
    cause: 'calculation',
    prompt: tex`A 25.0 mL sample of sulfuric acid is exactly neutralised by ${volume}.0 mL of 0.20 mol/L sodium hydroxide.
$\mathrm{H_2SO_4 + 2\,NaOH \rightarrow Na_2SO_4 + 2\,H_2O}$
Calculate the concentration of the acid.`,
    answer: `${volume / 250} mol/L`,
    note: 'Read the mole ratio off the equation first.',
    working: {
      right: [base, `acid: half, ${volume / 10} mmol`, `c = ${volume / 250} mol/L`],
      wrong: [base, `c = ${volume / 125} mol/L`],
    },
  };
}

function heatedGas(n: number): Exercise {
  const [pressure, kelvin] = [120 + 30 * n, 400 + 50 * (n % 3)];
  const heated = (pressure * kelvin) / 300;
  return {
    title: 'Heating a sealed gas',
    tags: ['gas laws'],
    level: 1,
    category: 'resolve',
    prompt: `A rigid, sealed flask holds an ideal gas at 27 °C and ${pressure} kPa. The flask is heated to ${kelvin - 273} °C.
What is the new pressure of the gas?`,
    answer: `${heated} kPa`,
    note: 'Kelvin, every time.',
    working: {
      right: [`T: 300 → ${kelvin}`, `p = ${pressure} × ${kelvin}/300`, `= ${heated} kPa`],
      wrong: [
        `p = ${pressure} × ${kelvin - 273}/27`,
        `= ${Math.round((pressure * (kelvin - 273)) / 27)} kPa`,
      ],
    },
  };
}

const equilibrium: Exercise = {
  title: 'Shifting an equilibrium',
  tags: ['equilibrium'],
  level: 2,
  category: 'memorise',
  cause: 'guessed',
  prompt: tex`Which change increases the yield of ammonia at equilibrium?
$\mathrm{N_2(g) + 3\,H_2(g) \rightleftharpoons 2\,NH_3(g)} \qquad \Delta H < 0$`,
  ...multipleChoice(
    [
      'Adding an iron catalyst',
      'Raising the temperature',
      'Compressing the mixture',
      'Removing some of the nitrogen',
    ],
    2,
  ),
  note: 'A catalyst changes the rate, never the yield.',
  working: {
    right: ['4 mol gas → 2 mol gas', 'answer: 3'],
    wrong: ['catalyst = faster = more', 'answer: 1'],
  },
};

export const chemistry = [titration, equilibrium, heatedGas];
