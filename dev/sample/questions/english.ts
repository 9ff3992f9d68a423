import { multipleChoice, type Exercise } from './exercise';

const mainIdea: Exercise = {
  title: 'Main idea: maps',
  tags: ['reading'],
  level: 4,
  cause: 'time',
  prompt: 'Which of the following best states the main idea of the passage?',
  passage: [
    'We tend to praise a map for its accuracy, as though the best one would be the one that left nothing out. Yet a map that recorded every stone and puddle would be as hard to read as the ground itself. What makes a map useful is the decision, taken long before we unfold it, about what we will not need to know.',
    'The diagram of a city’s underground railway shows this clearly. It straightens curved tunnels, spaces the stations evenly and ignores the streets overhead. A surveyor would call it wrong in almost every particular. A passenger, who wants only to know where to change trains, finds it faultless.',
    'The trouble begins when we carry a map into a task for which it was not drawn. Visitors who judge distances from the railway diagram will sometimes ride for twenty minutes between two stations that stand a short walk apart. The diagram has not failed them; they have asked it the wrong question.',
  ],
  ...multipleChoice(
    [
      'Railway diagrams mislead the people who rely on them.',
      'Maps have become more accurate over time.',
      'Surveyors and passengers rarely agree.',
      'A map should be judged by the purpose it serves.',
      'Walking is the best way to learn a city.',
    ],
    3,
  ),
  note: 'The example is not the main idea.',
  explanationText:
    'The first paragraph says that a map is useful because of what it **leaves out**. The railway diagram is an example: right for one task and wrong for another. Choice ① covers only the last paragraph.',
  working: {
    right: ['useful = leaves things out', 'railway is only an example', 'answer: 4'],
    wrong: ['visitors get it wrong', 'answer: 1'],
  },
};

const inversion: Exercise = {
  title: 'Inversion after “not until”',
  tags: ['grammar'],
  level: 3,
  category: 'memorise',
  prompt: 'Choose the words that best complete the sentence.',
  passage: ['Not until the last results came in (          ) how close the election had been.'],
  ...multipleChoice(['we realised', 'did we realise', 'we had realised', 'realised we'], 1),
  note: 'The main clause inverts, not the “until” clause.',
  working: {
    right: ['negative first → invert', 'answer: 2'],
    wrong: ['past tense', 'answer: 1'],
  },
};

export const english = [mainIdea, inversion];
