import { type BasisPoints, type Cents, divideAndRound, shareOf, wholeInBasisPoints } from './money';

const socialSecurityRate: BasisPoints = 620;
const medicareRate: BasisPoints = 145;
export const weeksPerPaycheck = 2;

interface Job {
  hourlyPay: Cents;
  /** To two places. */
  hoursPerWeek: number;
  incomeTaxRate: BasisPoints;
}

type Paycheck = Record<'gross' | 'socialSecurity' | 'medicare' | 'incomeTax' | 'takeHome', Cents>;

export function workOutPaycheck({ hourlyPay, hoursPerWeek, incomeTaxRate }: Job): Paycheck {
  const gross = divideAndRound(
    BigInt(hourlyPay * Math.round(hoursPerWeek * 100) * weeksPerPaycheck),
    BigInt(100),
  );
  const socialSecurity = shareOf(gross, socialSecurityRate);
  const medicare = shareOf(gross, medicareRate);
  const incomeTax = shareOf(gross, incomeTaxRate);
  return {
    gross,
    socialSecurity,
    medicare,
    incomeTax,
    takeHome: gross - socialSecurity - medicare - incomeTax,
  };
}

type Budget = Record<'savings' | 'needs' | 'wants', Cents>;

/** Wants get what is left, so the parts add up exactly. They are negative if the plan spends more than there is. */
export function splitBudget(takeHome: Cents, shares: { savings: BasisPoints; needs: BasisPoints }): Budget {
  const savings = shareOf(takeHome, shares.savings);
  // Rounding the two shares separately could overspend a plan of exactly 100% by a cent.
  const planned = shareOf(takeHome, shares.savings + shares.needs);
  return { savings, needs: planned - savings, wants: takeHome - planned };
}

export function isOverBudget(shares: { savings: BasisPoints; needs: BasisPoints }): boolean {
  return shares.savings + shares.needs > wholeInBasisPoints;
}
