import { type Cents, formatMoney, toBasisPoints, toCents } from '@finlit/shared/tools/money';
import { isOverBudget, splitBudget, weeksPerPaycheck, workOutPaycheck } from '@finlit/shared/tools/paycheck';
import type { Bar } from '#/ui/charts/bar-chart';
import { calculator, dollars, hours, percent } from '../calculator';

const paychecksPerYear = 52 / weeksPerPaycheck;
const bar = (label: string, value: Cents): Bar => ({ label, value, text: formatMoney(value) });

export const firstPaycheck = calculator({
  name: 'First paycheck',
  dials: {
    hourly: dollars('Hourly pay', 15, [7, 40, 0.25], [1, 500]),
    hours: hours('Hours a week', 15, [1, 60, 1], [1, 100]),
    savings: percent('Share for savings', 20, [0, 100, 1]),
    needs: percent('Share for needs', 50, [0, 100, 1]),
    incomeTax: percent('Income tax withheld', 3, [0, 25, 0.5], [0, 50]),
  },
  assumptions: [
    'You are paid every two weeks, all year, with no tips.',
    'Every hour pays the same. Many jobs pay time and a half past 40 hours a week, so you could earn more.',
    'Social Security takes 6.2% and Medicare takes 1.45%.',
    'Income tax is your own estimate. The real amount depends on your state, your pay and your Form W-4, and some may come back as a refund.',
    'Wants get whatever is left after savings and needs.',
  ],
  work({ hourly, hours, savings, needs, incomeTax }) {
    const pay = workOutPaycheck({
      hourlyPay: toCents(hourly),
      hoursPerWeek: hours,
      incomeTaxRate: toBasisPoints(incomeTax),
    });
    const shares = { savings: toBasisPoints(savings), needs: toBasisPoints(needs) };
    const budget = splitBudget(pay.takeHome, shares);
    const isImpossible = isOverBudget(shares);
    return {
      figure: formatMoney(pay.takeHome),
      caption: 'to take home every two weeks',
      takeaway: isImpossible
        ? `Savings and needs add up to more than 100%, which is ${formatMoney(-budget.wants)} more than you have. Lower one of them.`
        : `Saving ${formatMoney(budget.savings)} from each paycheck gives you ${formatMoney(budget.savings * paychecksPerYear)} in a year.`,
      isImpossible,
      chart: {
        title: 'Where your paycheck goes',
        max: pay.gross,
        bars: [
          bar('Savings', budget.savings),
          bar('Needs, like bus fare and your phone', budget.needs),
          bar('Wants', budget.wants),
          { ...bar('Taxes', pay.gross - pay.takeHome), muted: true },
        ],
      },
      facts: [
        ['You earned', formatMoney(pay.gross)],
        ['Social Security', formatMoney(-pay.socialSecurity)],
        ['Medicare', formatMoney(-pay.medicare)],
        ['Income tax', formatMoney(-pay.incomeTax)],
        ['You take home', formatMoney(pay.takeHome)],
      ],
    };
  },
});
