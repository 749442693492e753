import type { KnowledgeQuestion } from './inputs';

/** Model-written. Staff can start from these and change them. */
export const starterQuestions: KnowledgeQuestion[] = [
  {
    prompt: 'You save $200 at 10% interest a year and leave it alone. What do you have after two years?',
    choices: ['$220', '$240', '$242'],
    answer: '$242',
  },
  {
    prompt: 'Prices rise 4% in a year, and your savings earn 1%. What can your savings buy now?',
    choices: ['Less than before', 'The same', 'More than before'],
    answer: 'Less than before',
  },
  {
    prompt: 'What do you own when you buy a share of stock?',
    choices: ['A loan to a company', 'A piece of a company', 'A savings account'],
    answer: 'A piece of a company',
  },
  {
    prompt: 'Which of these spreads your risk the most?',
    choices: ['One famous stock', 'Three tech stocks', 'A broad index fund'],
    answer: 'A broad index fund',
  },
  {
    prompt: 'What helps a credit score the most?',
    choices: ['Paying on time', 'Earning more', 'Using a debit card'],
    answer: 'Paying on time',
  },
];
