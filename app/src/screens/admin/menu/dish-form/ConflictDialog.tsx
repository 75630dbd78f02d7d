import { FIELD_LABELS } from '@tableside/core/menu-field-labels';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Dialog } from '../../../../components/Dialog';
import { Text } from '../../../../components/Text';
import { useMoney, useNameIn } from '../../../../services/formats';
import type { Clash, Side } from '../merge-edits';
import { useDishForm } from './dish-form-context';
import type { Conflict } from './use-save-dish';

interface Props extends Conflict {
  onChoose: (winner: Side) => void;
  onClose: () => void;
}

export function ConflictDialog({ theirs, clashes, onChoose, onClose }: Props) {
  const { menu } = useDishForm();
  const money = useMoney();
  const nameOf = useNameIn(null);
  const groupsAndChoices = theirs.optionGroups.flatMap((group) => [
    group,
    ...group.choices,
  ]);
  const names = new Map([
    ...[...groupsAndChoices, ...menu.categories].map(
      ({ id, names }) => [id, nameOf(names)] as const,
    ),
    ...menu.timeSlots.map(({ id, name }) => [id, name] as const),
    ...menu.languages.map(({ code, name }) => [code, name] as const),
  ]);

  const placeText = (path: Clash['path']) =>
    path
      .flatMap((step) => FIELD_LABELS[step] ?? names.get(step) ?? [])
      .join(' › ');

  function valueText(value: unknown, field = ''): string {
    if (value === undefined) return 'removed';
    if (value === null || value === '') return 'empty';
    if (typeof value === 'number')
      return field.endsWith('Minor') ? money(value) : String(value);
    if (field === 'photoUrl' || field === 'stockLinks') return 'changed';
    if (typeof value === 'string')
      return (field.includes('Id') && names.get(value)) || value;
    if (Array.isArray(value))
      return value.map((entry) => valueText(entry, field)).join(', ') || 'none';
    return 'changed';
  }

  return (
    <Dialog
      title="Someone else changed this dish"
      onClose={onClose}
      actions={
        <>
          <Button
            look="outlined"
            label="Keep theirs"
            onPress={() => onChoose('theirs')}
          />
          <Button label="Keep mine" onPress={() => onChoose('mine')} />
        </>
      }
    >
      <Text>
        You both changed these. All your other changes and theirs are kept
        either way.
      </Text>
      {clashes.map(({ path, mine, theirs }) => (
        <View key={path.join()}>
          <Text weight="semibold">{placeText(path)}</Text>
          <Text variant="secondary">
            Theirs: {valueText(theirs, path.at(-1))}
          </Text>
          <Text variant="secondary">Mine: {valueText(mine, path.at(-1))}</Text>
        </View>
      ))}
    </Dialog>
  );
}
