import type { ScreenRegistry } from '../../navigation/types';

export type TasksParamList = {
  TechnicianHome: undefined;
  Tasks: { status?: string; filter?: string } | undefined;
};

export const tasksScreens: ScreenRegistry<TasksParamList> = {};
