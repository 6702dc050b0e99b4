import { SearchScreen } from './SearchScreen';

export type SearchParamList = {
  Search: undefined;
};

export const searchRoutes = {
  Search: SearchScreen,
};
