import { type BasisPoints, type Cents, divideAndRound, shareOf, wholeInBasisPoints } from './money';

export interface Debt {
  balance: Cents;
  /** The yearly rate, of which a twelfth is charged each month. */
  rate: BasisPoints;
}

interface Installment {
  payment: Cents;
  interest: Cents;
  /** What is owed after it. */
  balance: Cents;
}

export interface Repayment {
  /** `never`: the payment does not beat the interest. `too-slow`: something is still owed after the longest time. */
  outcome: 'paid' | 'never' | 'too-slow';
  installments: Installment[];
  totalPaid: Cents;
  totalInterest: Cents;
}

export const longestRepaymentYears = 100;
/** A debt that never shrinks is followed for long enough to show where it is going. */
const monthsOfRunaway = 60;
export const smallestCardPayment: Cents = 2500;
const cardMinimumShare: BasisPoints = 100;

type PaymentRule = (month: { number: number; balance: Cents; interest: Cents }) => Cents;

export function monthlyInterest({ balance, rate }: Debt): Cents {
  return shareOf(balance, rate, 12);
}

function repay(debt: Debt, paymentFor: PaymentRule, mostMonths = longestRepaymentYears * 12): Repayment {
  const installments: Installment[] = [];
  let { balance } = debt;
  let totalPaid = 0;
  let totalInterest = 0;
  for (let number = 1; balance > 0 && number <= mostMonths; number++) {
    const interest = monthlyInterest({ balance, rate: debt.rate });
    const payment = Math.min(paymentFor({ number, balance, interest }), balance + interest);
    balance += interest - payment;
    totalPaid += payment;
    totalInterest += interest;
    installments.push({ payment, interest, balance });
  }
  return { outcome: balance === 0 ? 'paid' : 'too-slow', installments, totalPaid, totalInterest };
}

export function repayFixed(debt: Debt, payment: Cents): Repayment {
  if (debt.balance === 0 || payment > monthlyInterest(debt)) return repay(debt, () => payment);
  return { ...repay(debt, () => payment, monthsOfRunaway), outcome: 'never' };
}

/** A common card minimum: the month's interest and 1% of the balance, but at least $25. */
export function repayMinimum(debt: Debt): Repayment {
  return repay(debt, ({ balance, interest }) =>
    Math.max(smallestCardPayment, interest + shareOf(balance, cardMinimumShare)),
  );
}

/** The equal monthly payment that clears a debt in so many months, to the nearest cent. */
export function levelPayment({ balance, rate }: Debt, months: number): Cents {
  if (rate === 0) return divideAndRound(BigInt(balance), BigInt(months));
  const before = BigInt(wholeInBasisPoints * 12);
  let grown = BigInt(1);
  let base = BigInt(1);
  for (let month = 0; month < months; month++) {
    grown *= before + BigInt(rate);
    base *= before;
  }
  return divideAndRound(BigInt(balance) * BigInt(rate) * grown, before * (grown - base));
}

/** As lenders do, the last payment takes up whatever rounding has left. */
export function repayLoan(debt: Debt, months: number, extra: Cents = 0): Repayment {
  const payment = levelPayment(debt, months) + extra;
  return repay(debt, ({ number, balance, interest }) => (number === months ? balance + interest : payment));
}
