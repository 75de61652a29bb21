import '@roundbook/mobile/global.css';
import { App } from '@/app-root';
import { registerRootComponent } from 'expo';
import { NotificationToasts } from './notification-toasts';
import { TestLoginPicker } from './test-login-picker';

registerRootComponent(() => <App SignInExtra={TestLoginPicker} SignedInExtra={NotificationToasts} />);
