import type { OrderItem, RatingInput } from '@tableside/core/api';
import { widths } from '@tableside/design';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Dialog } from '../../../components/Dialog';
import { QueryState } from '../../../components/States';
import { useTexts } from '../../../locales/texts';
import { useMenuName } from '../../../ordering/item-names';
import { useRatings } from '../../../services/ratings';
import { DishRating } from './DishRating';

interface Props {
  /** Served items. Each of their dishes is rated once. */
  items: OrderItem[];
  onClose: () => void;
}

export function RatingDialog({ items, onClose }: Props) {
  const { t } = useTexts();
  const nameOf = useMenuName();
  const ratings = useRatings();
  const [drafts, setDrafts] = useState<Record<string, RatingInput>>({});
  const [asking, setAsking] = useState(false);
  const dishes = new Map(items.map(({ dishId, names }) => [dishId, names]));
  const given = new Map(ratings.data?.map((rating) => [rating.dishId, rating]));
  const hasUnsent = Object.keys(drafts).some((dishId) => !given.has(dishId));
  const close = () => (hasUnsent ? setAsking(true) : onClose());

  return (
    <Dialog
      title={t('rating.title')}
      onClose={close}
      maxWidth={widths.form}
      actions={
        <Button look="outlined" label={t('common.done')} onPress={close} />
      }
    >
      <QueryState query={ratings}>
        {() =>
          [...dishes].map(([dishId, names]) => (
            <DishRating
              key={dishId}
              name={nameOf(names)}
              given={given.get(dishId)}
              draft={drafts[dishId] ?? { dishId, stars: 0, comment: '' }}
              onChange={(draft) => setDrafts({ ...drafts, [dishId]: draft })}
            />
          ))
        }
      </QueryState>
      {asking && (
        <ConfirmDialog
          title={t('rating.unsent')}
          message={t('rating.unsentHelp')}
          confirmLabel={t('rating.discard')}
          destructive
          onConfirm={onClose}
          onClose={() => setAsking(false)}
        />
      )}
    </Dialog>
  );
}
