import type { ScreenRegistry } from '../../navigation/types';
import { TasksScreen } from './TasksScreen';
import type { ActiveStatus } from './taskState';
import { TechnicianHomeScreen } from './TechnicianHomeScreen';

export type TasksParamList = {
  TechnicianHome: undefined;
  Tasks: { status?: ActiveStatus } | undefined;
};

export const tasksScreens: ScreenRegistry<TasksParamList> = {
  TechnicianHome: { component: TechnicianHomeScreen, access: ['technician'] },
  Tasks: { component: TasksScreen, access: ['technician'] },
};
