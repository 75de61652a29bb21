import { reportForm } from './report-form';

export const technician = { ...reportForm };
