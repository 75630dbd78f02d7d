import type { Dish } from '@tableside/core/api';
import { colors } from '@tableside/design';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { ConfirmDialog } from '../../../../components/ConfirmDialog';
import { IconButton } from '../../../../components/IconButton';
import { useAppNavigation } from '../../../../navigation/hooks';
import { useNameIn } from '../../../../services/formats';
import { useDeleteDish } from '../../../../services/menu-editor';

export function DishActions({
  dish,
  onDeleted,
}: {
  dish: Dish;
  onDeleted: () => void;
}) {
  const navigation = useAppNavigation();
  const name = useNameIn(null)(dish.names);
  const remove = useDeleteDish();
  const [deleting, setDeleting] = useState(false);
  return (
    <>
      <IconButton
        icon={Copy}
        label="Duplicate"
        fill={colors.card}
        onPress={() => navigation.replace('DishEditor', { copyOf: dish.id })}
      />
      <IconButton
        icon={Trash}
        label="Delete"
        fill={colors.card}
        color={colors.error}
        onPress={() => setDeleting(true)}
      />
      {deleting && (
        <ConfirmDialog
          title={`Delete ${name}?`}
          message="It leaves the menu for good, with its translations. Orders and bills keep their copy. To hide it for a while, switch Available off."
          confirmLabel="Delete dish"
          destructive
          onConfirm={() =>
            remove.mutateAsync({ params: { id: dish.id } }).then(onDeleted)
          }
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
