import { OFFICE } from '@roundbook/domain';
import type { Routes } from '../route';

export type BoardParams = {
  Board:
    { date?: string; view?: string; skillId?: string; clientId?: string; employment?: string } | undefined;
  Assign: { interventionId: string };
  Round: { technicianId: string; date: string };
  Live: undefined;
};

const screens = () => import('@/modes/dispatcher/screens/board');

export const boardRoutes: Routes<BoardParams> = {
  Board: {
    path: 'board',
    roles: OFFICE,
    title: 'board:board.title',
    menu: { icon: 'view-week', label: 'board:board.label', hint: 'board:board.hint' },
    load: async () => (await screens()).BoardScreen,
  },
  Live: {
    path: 'live',
    roles: OFFICE,
    title: 'board:live.title',
    menu: { icon: 'map', label: 'board:live.label', hint: 'board:live.hint' },
    load: async () => (await screens()).LiveScreen,
  },
  Round: {
    path: 'rounds/:technicianId/:date',
    roles: OFFICE,
    title: 'board:round.title',
    load: async () => (await screens()).RoundScreen,
  },
  Assign: {
    path: 'assign/:interventionId',
    roles: OFFICE,
    title: 'board:assign.title',
    load: async () => (await screens()).AssignScreen,
  },
};
