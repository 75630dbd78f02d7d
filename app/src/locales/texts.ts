import { en } from '@tableside/core/guest-texts/en';
import { createTexts } from '@tableside/core/guest-texts/translator';
import { createContext, use } from 'react';

/** Staff screens have no provider above them, and so read English. */
export const TextsContext = createContext(createTexts('en', en));

export const useTexts = () => use(TextsContext);
