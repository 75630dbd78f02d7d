import { en } from '@tableside/core/guest-texts/en';
import { createTexts } from '@tableside/core/guest-texts/translator';
import { createContext, use } from 'react';

/** What staff screens read, since they have no provider above them. */
export const STAFF_TEXTS = createTexts('en', en);

export const TextsContext = createContext(STAFF_TEXTS);

export const useTexts = () => use(TextsContext);
