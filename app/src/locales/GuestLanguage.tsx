import type { Menu } from '@tableside/core/api';
import { shippedLangFor } from '@tableside/core/guest-texts/catalogue';
import { en } from '@tableside/core/guest-texts/en';
import { createTexts } from '@tableside/core/guest-texts/translator';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { layout } from '../components/layout';
import { Direction } from '../platform/Direction';
import { loadCatalogue } from './catalogues';
import { TextsContext } from './texts';
import { useWantedLang } from './wanted-lang';

interface Props {
  /** Sets the language and adds the restaurant's wording. Until there is one, the phone decides. */
  menu?: Menu;
  children: ReactNode;
}

/** Translates and, for a right-to-left language, mirrors everything below it. */
export function GuestLanguage({ menu, children }: Props) {
  const wanted = useWantedLang();
  const shippedLang = shippedLangFor(
    menu ? [menu.lang, menu.restaurant.defaultLang] : wanted.split(','),
  );
  const { data, isError } = useQuery({
    queryKey: ['catalogue', shippedLang],
    queryFn: loadCatalogue[shippedLang],
    initialData: shippedLang === 'en' ? en : undefined,
    staleTime: Infinity,
  });
  // The last catalogue stands in while the next loads, so that a switch unmounts nothing.
  const [catalogue, setCatalogue] = useState(data);
  const latest = data ?? catalogue ?? (isError ? en : undefined);
  if (latest !== catalogue) setCatalogue(latest);

  const lang = menu?.lang ?? shippedLang;
  const texts = useMemo(
    () => latest && createTexts(lang, latest, menu?.uiTexts),
    [lang, latest, menu?.uiTexts],
  );
  if (!texts) return null;

  return (
    <TextsContext value={texts}>
      <Direction lang={lang} rtl={texts.rtl} style={layout.fill}>
        {children}
      </Direction>
    </TextsContext>
  );
}
