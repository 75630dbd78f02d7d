import type { MenuCategory, MenuDish } from '../api';

export const menuDish = (
  name: string,
  fields: Partial<MenuDish> = {},
): MenuDish => ({
  id: name,
  name,
  description: '',
  ingredients: [],
  priceMinor: 500,
  photoUrl: null,
  avgCookMin: null,
  servings: null,
  weightG: null,
  dietTags: [],
  allergens: null,
  optionGroups: [],
  ratingAvg: 0,
  ratingCount: 0,
  spokenFor: false,
  recentOrders: 0,
  ...fields,
});

export const menuCategory = (
  name: string,
  ...dishes: MenuDish[]
): MenuCategory => ({ id: name, name, dishes });
