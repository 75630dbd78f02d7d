/** Stock quantities and tax rates are exact to three decimals, so sums are done in thousandths. */
export const toThousandths = (value: number): number =>
  Math.round(value * 1000);

export const fromThousandths = (thousandths: number): number =>
  thousandths / 1000;
