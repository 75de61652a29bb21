import { createCompany, newCompany } from '../features/access/operator-tasks';
import { runPasswordCommand } from './password-command';

runPasswordCommand({
  usage: 'npm run company -- --name NAME --code CODE --timezone Europe/Paris --currency EUR --admin USERNAME',
  flags: newCompany,
  run: createCompany,
});
