export const surveyLimits = { questions: 20, choices: 6 } as const;

export const audiences = ['students', 'alumnae'] as const;
export type Audience = (typeof audiences)[number];

export const rounds = ['before', 'after'] as const;
export type Round = (typeof rounds)[number];

export const stages = ['draft', 'before', 'between', 'after', 'closed'] as const;
export type Stage = (typeof stages)[number];

/** A survey never goes back: reopened for one more person, its totals would give away her answers. */
export function nextStage({ audience, stage }: { audience: Audience; stage: Stage }): Stage | undefined {
  return audience === 'alumnae' && stage === 'draft' ? 'after' : stages[stages.indexOf(stage) + 1];
}

export function openRound(stage: Stage): Round | null {
  return stage === 'before' || stage === 'after' ? stage : null;
}

/** Stands for "I'm not sure" among the places of a question's choices. */
export const notSure = -1;

export const interestPrompt = 'How interested are you in a career in finance?';
/** Worth 1 to 5. */
export const interestNames = ['Not at all', 'A little', 'Somewhat', 'Very', 'Extremely'];

/** Optional questions, whose answers are added to a count and never stored with the person. */
export const privateQuestions = {
  race: {
    prompt: 'What is your race or ethnicity?',
    groups: {
      native: 'American Indian or Alaska Native',
      asian: 'Asian',
      black: 'Black or African American',
      latina: 'Hispanic or Latina',
      mena: 'Middle Eastern or North African',
      pacific: 'Native Hawaiian or Pacific Islander',
      white: 'White',
      several: 'More than one',
      other: 'Another race or ethnicity',
    },
  },
  path: {
    prompt: 'What are you doing now?',
    groups: {
      studying: 'Studying',
      working: 'Working',
      both: 'Studying and working',
      other: 'Something else',
    },
  },
  major: {
    prompt: 'What is, or was, your major?',
    groups: {
      finance: 'Finance or economics',
      business: 'Business or accounting',
      stem: 'Science, technology or math',
      humanities: 'Arts, humanities or social science',
      other: 'Another major',
    },
  },
  field: {
    prompt: 'What field do you work in?',
    groups: {
      finance: 'Finance',
      business: 'Other business',
      technology: 'Technology',
      public: 'Health, education or public service',
      other: 'Another field',
    },
  },
} satisfies Record<string, { prompt: string; groups: Record<string, string> }>;
export type PrivateQuestion = keyof typeof privateQuestions;

export const privateQuestionsOf: Record<Audience, PrivateQuestion[]> = {
  students: ['race'],
  alumnae: ['path', 'major', 'field'],
};
