/** "1 dish", "2,000 dishes". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

export const dishCount = (count: number): string =>
  counted(count, 'dish', 'dishes');
