/** One root per resource. Live frames refresh whole roots, so every query's key starts with one. */
export const keys = {
  account: ['account'],
  alerts: ['alerts'],
  bills: ['bills'],
  categories: ['categories'],
  currentSession: ['currentSession'],
  dishes: ['dishes'],
  languages: ['languages'],
  menu: ['menu'],
  /** Whatever else the editor derives from the menu: previews, visibility, translations. */
  menuEditor: ['menuEditor'],
  orderItems: ['orderItems'],
  ratings: ['ratings'],
  reports: ['reports'],
  requests: ['requests'],
  restaurant: ['restaurant'],
  serverInfo: ['serverInfo'],
  sessions: ['sessions'],
  staff: ['staff'],
  stock: ['stock'],
  tables: ['tables'],
  timeSlots: ['timeSlots'],
} as const;

export type KeyRoot = (typeof keys)[keyof typeof keys];
