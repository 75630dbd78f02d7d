const figures = new Intl.NumberFormat('en', { maximumFractionDigits: 3 });

/** "2.5 kg". */
export const quantity = (qty: number, unit = ''): string =>
  `${figures.format(qty)} ${unit}`.trimEnd();
