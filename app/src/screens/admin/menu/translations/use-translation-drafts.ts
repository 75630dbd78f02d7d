import { useCallback, useState } from 'react';
import { useLeaveWarning } from '../../../../platform/leave-warning';
import type { TranslationRow } from './translation-table';

export interface Draft extends Pick<TranslationRow, 'kind' | 'ids'> {
  text: string;
  /** The saved translation when typing began. */
  was: string;
}

/** By language, then by row. */
type Drafts = Record<string, Record<string, Draft>>;

/** Typed translations that are not saved yet. They outlast scrolling, filters and changes of tab or language. */
export function useTranslationDrafts() {
  const [drafts, setDrafts] = useState<Drafts>({});
  const count = Object.values(drafts).flatMap(Object.keys).length;
  useLeaveWarning(count > 0);

  const type = useCallback(
    (lang: string, row: TranslationRow, text: string) => {
      setDrafts((all) => {
        const { [row.key]: before, ...others } = all[lang] ?? {};
        const draft = {
          kind: row.kind,
          ids: row.ids,
          text,
          was: before?.was ?? row.text,
        };
        return {
          ...all,
          [lang]: text === row.text ? others : { ...others, [row.key]: draft },
        };
      });
    },
    [],
  );

  /** Drops these very drafts. One that has been typed in since stays, now resting on what was sent. */
  const settle = (lang: string, sent: Record<string, Draft>) =>
    setDrafts((all) => ({
      ...all,
      [lang]: Object.fromEntries(
        Object.entries(all[lang] ?? {})
          .filter(([key, draft]) => draft !== sent[key])
          .map(([key, draft]) => [
            key,
            { ...draft, was: sent[key]?.text.trim() ?? draft.was },
          ]),
      ),
    }));

  return { drafts, count, type, settle, discard: () => setDrafts({}) };
}

export type TranslationDrafts = ReturnType<typeof useTranslationDrafts>;
