export const topicIds = ['inflation', 'interest-rates', 'unemployment', 'weekly-pay'] as const;
export type TopicId = (typeof topicIds)[number];

export interface Topic {
  name: string;
  /** What the number is. */
  measure: string;
  unit: 'percent' | 'dollars';
  period: 'month' | 'quarter';
  /** A price index is shown as its change on a year earlier. */
  isPriceIndex?: true;
  lines: { name: string; seriesId: string }[];
  producer: string;
  whyItMatters: string;
}

const laborStatistics = 'U.S. Bureau of Labor Statistics';

export const topics: Record<TopicId, Topic> = {
  inflation: {
    name: 'Inflation',
    measure: 'Change in prices from a year earlier',
    unit: 'percent',
    period: 'month',
    isPriceIndex: true,
    lines: [{ name: 'Inflation', seriesId: 'CPIAUCSL' }],
    producer: laborStatistics,
    whyItMatters: 'When prices rise faster than your pay or your savings, the same dollars buy you less.',
  },
  'interest-rates': {
    name: 'Interest rates',
    measure: 'The federal funds rate, which banks charge each other',
    unit: 'percent',
    period: 'month',
    lines: [{ name: 'Federal funds rate', seriesId: 'FEDFUNDS' }],
    producer: 'Board of Governors of the Federal Reserve System',
    whyItMatters:
      'When this rate rises, your savings tend to earn more, and credit cards and new loans cost more.',
  },
  unemployment: {
    name: 'Unemployment',
    measure: 'Share of the labor force that is looking for work',
    unit: 'percent',
    period: 'month',
    lines: [{ name: 'Unemployment', seriesId: 'UNRATE' }],
    producer: laborStatistics,
    whyItMatters:
      'When it is low, employers compete for workers, so a first job or a raise is easier to get.',
  },
  'weekly-pay': {
    name: 'Weekly pay',
    measure: 'Median weekly pay of women and men who work full time',
    unit: 'dollars',
    period: 'quarter',
    lines: [
      { name: 'Women', seriesId: 'LES1252882700Q' },
      { name: 'Men', seriesId: 'LES1252881800Q' },
    ],
    producer: laborStatistics,
    whyItMatters:
      'A gap in weekly pay adds up over a whole career, so it pays to know what a job is worth and to ask for it.',
  },
};

export const yearsOfHistory = 20;

/** FRED's terms require these exact words, and the link. */
export const fredNotice =
  'This product uses the FRED® API but is not endorsed or certified by the Federal Reserve Bank of St. Louis.';
export const fredTermsUrl = 'https://fred.stlouisfed.org/docs/api/terms_of_use.html';
