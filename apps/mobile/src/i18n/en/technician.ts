export const technician = {};
