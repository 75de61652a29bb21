export function sessionOf(role, user = {}) {
  const company = {
    id: '5b0f6c1e-8d0a-4a55-9d55-0c6f1d3e7a01',
    name: 'Northside Services',
    code: 'northside',
    timeZone: 'Europe/Paris',
    currency: 'EUR',
  };
  return {
    token: `token of the ${role}`,
    company,
    user: {
      id: '5b0f6c1e-8d0a-4a55-9d55-0c6f1d3e7a02',
      companyId: company.id,
      username: role,
      displayName: 'Lena Fischer',
      role,
      employment: 'employee',
      mustChangePassword: false,
      ...user,
    },
  };
}
