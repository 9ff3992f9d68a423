import { fraction, numberChoice, tex, type Exercise } from './exercise';

function withoutReplacement(n: number): Exercise {
  const [red, blue] = [5 + n, 3 + (n % 2)];
  const all = red + blue;
  const [reds, blues, pairs] = [red * (red - 1), blue * (blue - 1), all * (all - 1)];
  const answer = fraction(reds + blues, pairs);
  return {
    title: 'Two counters, same colour',
    tags: ['probability'],
    level: 3,
    cause: 'misread',
    prompt: `A bag holds ${red} red counters and ${blue} blue counters. Two are taken at random, one after the other, without replacement.
Find the probability that both are the same colour.`,
    answer,
    note: '“Without replacement”: the second draw has one fewer.',
    working: {
      right: [`P(RR) = ${reds}/${pairs}`, `P(BB) = ${blues}/${pairs}`, `P = ${answer}`],
      wrong: [
        `(${red}/${all})^2 + (${blue}/${all})^2`,
        `P = ${fraction(red ** 2 + blue ** 2, all ** 2)}`,
      ],
    },
  };
}

function screeningTest(n: number): Exercise {
  const percent = n + 2;
  const [found, falseAlarms] = [9 * percent, 100 - percent];
  const answer = fraction(found, found + falseAlarms);
  return {
    title: 'Screening test',
    tags: ['probability', 'Bayes'],
    level: 5,
    cause: 'concept',
    prompt: `In a factory, ${percent}% of the parts are faulty. A scanner flags 90% of the faulty parts, but it also flags 10% of the sound ones.
A part is chosen at random and the scanner flags it. Find the probability that the part is faulty.`,
    answer,
    note: 'Imagine 1,000 parts and count them.',
    explanationText: tex`Of 1,000 parts, ${10 * percent} are faulty and **${found}** of those are flagged. Of the other ${10 * falseAlarms}, **${falseAlarms}** are flagged.

$$P(\text{faulty} \mid \text{flagged}) = \frac{${found}}{${found} + ${falseAlarms}} = ${answer}$$`,
    working: {
      right: ['of 1000 parts, flagged:', `${found} faulty, ${falseAlarms} sound`, `P = ${answer}`],
      wrong: ['faulty and flagged', `0.0${percent} × 0.9`, `P = ${found / 1000}`],
    },
  };
}

const triples = (people: number) => (people * (people - 1) * (people - 2)) / 6;

function committee(n: number): Exercise {
  const doctors = n + 5;
  const all = doctors + 4;
  const ways = triples(all) - triples(doctors);
  return {
    title: 'Choosing a committee',
    tags: ['counting'],
    level: 3,
    category: 'resolve',
    prompt: `A committee of three is chosen from ${doctors} doctors and 4 nurses. In how many ways can this be done if it must include at least one nurse?`,
    ...numberChoice(ways, 6, n + 1),
    note: '“At least one” is all minus none.',
    working: {
      right: [
        `all: C(${all},3) = ${triples(all)}`,
        `no nurse: C(${doctors},3) = ${triples(doctors)}`,
        `${ways} ways`,
      ],
      wrong: [`4 × C(${all - 1},2)`, `${2 * (all - 1) * (all - 2)} ways`],
    },
  };
}

export const statistics = [withoutReplacement, screeningTest, committee];
