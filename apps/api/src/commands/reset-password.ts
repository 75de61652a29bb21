import { adminAccount, resetAdminPassword } from '../features/access/operator-tasks';
import { runPasswordCommand } from './password-command';

runPasswordCommand({
  usage: 'npm run reset-password -- --code CODE --admin USERNAME',
  flags: adminAccount,
  run: resetAdminPassword,
});
