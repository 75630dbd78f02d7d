import { expect, test } from '@jest/globals';
import type { Dish } from '@tableside/core/api';
import {
  configure,
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { restaurant } from '../../../testing/records';
import { renderScreen } from '../../../testing/render';
import { MenuEditorScreen } from './MenuEditorScreen';

// The first list to be drawn loads much of React Native.
configure({ asyncUtilTimeout: 10_000 });

const restaurantId = restaurant.id;

const ramen: Dish = {
  id: 'ramen',
  categoryId: 'mains',
  sort: 0,
  names: { en: 'Miso ramen' },
  descriptions: {},
  ingredients: {},
  priceMinor: 1320,
  photoUrl: null,
  avgCookMin: null,
  servings: null,
  weightG: null,
  dietTags: [],
  allergens: null,
  timeSlotIds: ['dinner'],
  available: true,
  stockLinks: [],
  optionGroups: [],
  ratingAvg: 0,
  ratingCount: 0,
  rev: 1,
};

const renderEditor = (dishes: Dish[]) =>
  renderScreen(<MenuEditorScreen />, {
    'GET /dishes': dishes,
    'GET /categories': [
      {
        id: 'mains',
        restaurantId,
        names: { en: 'Mains' },
        sort: 0,
        station: null,
      },
    ],
    'GET /time-slots': [
      {
        id: 'dinner',
        restaurantId,
        name: 'Dinner',
        names: {},
        days: [5],
        start: '18:00',
        end: '22:00',
      },
    ],
    'GET /languages': [
      { restaurantId, code: 'en', name: 'English', enabled: true },
      { restaurantId, code: 'es', name: 'Español', enabled: true },
    ],
    'GET /app-texts': [],
    'GET /menu/visibility': {
      at: '2027-01-15T12:30:00.000Z',
      local: '2027-01-15T12:30',
      today: '2027-01-15',
      hidden: { ramen: { kind: 'outOfSlot', until: '2027-01-15T18:00' } },
    },
    'PATCH /dishes/:id': ramen,
    'PATCH /languages/:code/texts': undefined,
  });

test('an empty menu asks for the first dish', async () => {
  renderEditor([]);
  expect(
    await screen.findByText('No dishes yet — add your first'),
  ).toBeTruthy();
  expect(
    screen.getByRole('button', { name: 'Add your first dish' }),
  ).toBeTruthy();
});

test('a dish says why it is hidden, and its switch sells it out', async () => {
  const { request } = renderEditor([ramen]);
  expect(await screen.findByText('Hidden until 18:00')).toBeTruthy();
  expect(screen.getByText('€13.20 · Dinner · 1 of 2 languages')).toBeTruthy();

  fireEvent.press(screen.getByRole('switch', { name: 'Miso ramen available' }));
  await waitFor(() =>
    expect(request).toHaveBeenCalledWith('PATCH /dishes/:id', {
      params: { id: 'ramen' },
      body: { available: false },
    }),
  );
});

test('a typed translation outlasts a change of tab, and is saved with what it replaced', async () => {
  const { request } = renderEditor([ramen]);
  fireEvent.press(screen.getByRole('tab', { name: 'Translations' }));
  fireEvent.changeText(
    await screen.findByLabelText('Dish: Miso ramen'),
    'Ramen de miso',
  );
  fireEvent.press(screen.getByRole('tab', { name: 'Time slots' }));
  expect(await screen.findByText('Fri · 18:00–22:00 · 1 dish')).toBeTruthy();

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitForElementToBeRemoved(() =>
    screen.queryByText('1 unsaved translation'),
  );
  expect(request).toHaveBeenCalledWith('PATCH /languages/:code/texts', {
    params: { code: 'es' },
    body: {
      edits: [{ kind: 'dish', ids: ['ramen'], text: 'Ramen de miso', was: '' }],
    },
  });
});
