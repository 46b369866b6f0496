import {
  type NavigatorScreenParams,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RequestBody } from '../api/types';

export type PaywallReason = 'day' | 'chat' | 'letters' | 'goals' | 'general';
export type PracticeSection = 'path' | 'habits' | 'goals';

/* eslint-disable @typescript-eslint/consistent-type-definitions -- React Navigation needs type aliases. */
export type TabParamList = {
  Home: undefined;
  Practice: { section: PracticeSection } | undefined;
  Journal: undefined;
  Guide: undefined;
  Insights: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  Email: undefined;
  Code: { email: string };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AssessmentIntro: undefined;
  Question: undefined;
  Generating: undefined;
  Report: { reportId: string };
  ReportComparison: { reportId: string };
  PastReports: undefined;
  PathStart: { reportId: string };
  TaskDetail: { taskId: string };
  PathReview: { pathId: string };
  JournalEntry: { entryId: string };
  Goal: { goalId: string };
  Letter: { letterId: string };
  ContentReport: Pick<RequestBody<'/content-reports'>, 'entity' | 'entityId'>;
  Paywall: { reason: PaywallReason; dayNumber?: number };
  Profile: undefined;
  UnsyncedChanges: undefined;
  DeleteAccount: undefined;

  Support: undefined;
  Legal: { document: 'terms' | 'privacy' };
};
/* eslint-enable @typescript-eslint/consistent-type-definitions */

type RouteParamList = StackParamList & TabParamList;

export function useAppNavigation(): NativeStackNavigationProp<RouteParamList> {
  return useNavigation();
}

/** The params of the enclosing route, for example `useRouteParams<'Report'>()`. */
// eslint-disable-next-line @typescript-eslint/no-unnecessary-type-parameters -- The caller names its route.
export function useRouteParams<Name extends keyof RouteParamList>(): RouteParamList[Name] {
  return useRoute<RouteProp<RouteParamList, Name>>().params as RouteParamList[Name];
}
