import type { technician as en } from '../en/technician';
import { reportForm } from './report-form';

export const technician: typeof en = { ...reportForm };
