import { board } from './board';
import { common } from './common';
import { dispatch } from './dispatch';
import { monthEnd } from './month-end';
import { planning } from './planning';
import { rollouts } from './rollouts';
import { setup } from './setup';
import { shell } from './shell';
import { sync } from './sync';
import { technician } from './technician';

export const fr = { board, common, dispatch, monthEnd, planning, rollouts, setup, shell, sync, technician };
