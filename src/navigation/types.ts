import type { ParamListBase } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { Role } from '../services/api/generated';
import type { AreaParamList } from './screens';

/** `Main` is the first route while signed in. It holds the tabs; all other screens open above it. */
export type RootParamList = AreaParamList & { Main: undefined };

export type ScreenName = keyof AreaParamList;

/** A list of roles admits members who hold one of them. The owner holds every role. */
export type ScreenAccess = 'signedOut' | 'signedIn' | readonly Role[];

export type ScreenRegistry<ParamList extends ParamListBase> = {
  [Name in keyof ParamList]: {
    component: ComponentType<{ route: { params: ParamList[Name] } }>;
    access: ScreenAccess;
  };
};

export interface RouteProps<Name extends ScreenName> {
  route: { params: AreaParamList[Name] };
}

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
