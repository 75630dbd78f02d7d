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
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Dialog } from '../../../components/Dialog';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTexts } from '../../../locales/texts';
import { useOrdering } from '../../../ordering/ordering-context';

type Offer = Pick<Menu, 'lang' | 'languages'>;

interface ButtonProps {
  menu: Offer;
  iconOnly: boolean;
  onPress: () => void;
}

export function LanguageButton({ menu, iconOnly, onPress }: ButtonProps) {
  const { t } = useTexts();
  const { lang, languages } = menu;
  const current = languages.find(({ code }) => code === lang)?.name ?? lang;
  return (
    <Touchable
      aria-label={`${t('menu.language')}: ${current}`}
      onPress={onPress}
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
  );
}

export function LanguageDialog({
  menu,
  onClose,
}: {
  menu: Offer;
  onClose: () => void;
}) {
  const { t } = useTexts();
  const { setLang } = useOrdering();
  const title = t('menu.language');
  return (
    <Dialog title={title} onClose={onClose} maxWidth={widths.form}>
      <View role="radiogroup" aria-label={title}>
        {menu.languages.map(({ code, name }) => (
          <ChoiceRow
            key={code}
            kind="radio"
            label={name}
            checked={code === menu.lang}
            onPress={() => {
              setLang(code);
              onClose();
            }}
          />
        ))}
      </View>
    </Dialog>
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
