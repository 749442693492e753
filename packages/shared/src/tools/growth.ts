import { type BasisPoints, type Cents, divideAndRound, wholeInBasisPoints } from './money';

// A balance carries 30 digits beyond the cent, and is rounded only when it is reported.
const precision = BigInt(`1${'0'.repeat(30)}`);

interface GrowthPlan {
  start: Cents;
  /** Added at the end of each period. */
  deposit?: Cents;
  /** Yearly, before compounding. It is negative where fees are above the return. */
  rate: BasisPoints;
  periodsPerYear: number;
  years: number;
  /** With it, balances are given in today's prices. */
  inflation?: BasisPoints;
}

/** The balance at the start, and then at the end of each year. */
export function growByYear({
  start,
  deposit = 0,
  rate,
  periodsPerYear,
  years,
  inflation = 0,
}: GrowthPlan): Cents[] {
  const before = BigInt(wholeInBasisPoints * periodsPerYear);
  const after = before + BigInt(rate);
  const added = BigInt(deposit) * precision;
  let balance = BigInt(start) * precision;
  let priceLevel = precision;
  const balances = [start];
  for (let year = 0; year < years; year++) {
    for (let period = 0; period < periodsPerYear; period++) balance = (balance * after) / before + added;
    priceLevel = (priceLevel * BigInt(wholeInBasisPoints + inflation)) / BigInt(wholeInBasisPoints);
    balances.push(divideAndRound(balance, priceLevel));
  }
  return balances;
}

export function finalBalance(balances: readonly Cents[]): Cents {
  return balances[balances.length - 1] ?? 0;
}
