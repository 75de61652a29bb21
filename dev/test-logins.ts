export const TEST_PASSWORD = 'roundbook-demo';

export const TEST_LOGINS = [
  { companyCode: 'demo', username: 'technician', label: 'Technician' },
  { companyCode: 'demo', username: 'subcontractor', label: 'Subcontractor' },
  { companyCode: 'demo', username: 'dispatcher', label: 'Dispatcher' },
  { companyCode: 'demo', username: 'manager', label: 'Manager' },
  { companyCode: 'demo', username: 'admin', label: 'Admin' },
  { companyCode: 'empty', username: 'admin', label: 'Empty company' },
] as const;
