const MB = 1024 * 1024;

export const LIMITS = {
  dishes: 5000,
  categories: 500,
  timeSlots: 100,
  languages: 50,
  tables: 1000,
  stockItems: 5000,
  optionGroups: 30,
  choices: 100,
  orderLines: 50,
  lineQty: 50,
  phonesPerSession: 40,
  wrongTableCodesPerMinute: 30,
  nameLength: 120,
  descriptionLength: 1000,
  noteLength: 200,
  commentLength: 300,
  /** Keeps the largest bill inside the range of exact integers. */
  priceMinor: 10_000_000_000,
  jsonBytes: MB,
  photoBytes: 20 * MB,
  photoPixels: 100_000_000,
  menuFileBytes: 5 * MB,
} as const;
