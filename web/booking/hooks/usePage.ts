import {createContext} from 'preact';
import {useContext} from 'preact/hooks';
import type {Page} from '../boot';

export const PageContext = createContext<Page | null>(null);

export function usePage() {
  const page = useContext(PageContext);
  if (!page) throw new Error('This component belongs inside <Flow>.');
  return page;
}
