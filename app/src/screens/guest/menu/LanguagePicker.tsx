import type { Menu } from '@tableside/core/api';
import {
  colors,
  radius,
  sizes,
  space,
  surfaces,
  widths,
} from '@tableside/design';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Dialog } from '../../../components/Dialog';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTexts } from '../../../locales/texts';
import { useOrdering } from '../../../ordering/ordering-context';

interface Props {
  menu: Pick<Menu, 'lang' | 'languages'>;
  iconOnly: boolean;
}

export function LanguagePicker({ menu: { lang, languages }, iconOnly }: Props) {
  const { t } = useTexts();
  const { setLang } = useOrdering();
  const [open, setOpen] = useState(false);
  const title = t('menu.language');
  const current = languages.find(({ code }) => code === lang)?.name ?? lang;
  return (
    <>
      <Touchable
        aria-label={`${title}: ${current}`}
        onPress={() => setOpen(true)}
        style={styles.pill}
      >
        <Languages size={sizes.smallIcon} color={colors.ink} />
        {!iconOnly && (
          <Text
            variant="secondary"
            weight="medium"
            color={colors.ink}
            numberOfLines={1}
            style={layout.shrink}
          >
            {current}
          </Text>
        )}
      </Touchable>
      {open && (
        <Dialog
          title={title}
          onClose={() => setOpen(false)}
          maxWidth={widths.form}
        >
          <View role="radiogroup" aria-label={title}>
            {languages.map(({ code, name }) => (
              <ChoiceRow
                key={code}
                kind="radio"
                label={name}
                checked={code === lang}
                onPress={() => {
                  setLang(code);
                  setOpen(false);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...layout.row,
    gap: space.xs,
    minHeight: sizes.touch,
    maxWidth: '35%',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: surfaces.guest.field,
  },
});
