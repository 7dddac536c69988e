import {QueryClient} from '@tanstack/react-query';

// A browser can claim to be offline while the server answers, so always ask.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {networkMode: 'always', retry: false, refetchOnWindowFocus: false},
    mutations: {networkMode: 'always'},
  },
});
