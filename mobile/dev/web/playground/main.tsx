import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {mount} from '../mount';
import {adoptTheme} from '../themeSheet';
import './base.css';
import {Playground} from './Playground';

// Everything is on this machine, so a laptop without a network still works.
const networkMode = 'always';
const queryClient = new QueryClient({
  defaultOptions: {queries: {networkMode}, mutations: {networkMode}},
});

adoptTheme();
mount('playground').render(
  <QueryClientProvider client={queryClient}>
    <Playground />
  </QueryClientProvider>,
);
