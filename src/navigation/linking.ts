import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';

import { routes } from './routes';
import type { StackParamList } from './types';

/** The drawer has one screen, the stack, so that the rail stays beside pushed screens. */
export type DrawerParamList = { Stack: NavigatorScreenParams<StackParamList> };

const paths = Object.entries(routes).map(([name, { path, tabPaths }]) => [
  name,
  { path, ...(tabPaths && { screens: tabPaths }) },
]);

export const linking: LinkingOptions<DrawerParamList> = {
  prefixes: ['adret://'],
  config: {
    screens: { Stack: { initialRouteName: 'Projects', screens: Object.fromEntries(paths) } },
  },
};
