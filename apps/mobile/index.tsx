import './global.css';
import { noop } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { App } from '@/app-root';
import { keepAppFiles } from '@/device/app-files';

keepAppFiles().catch(noop);
registerRootComponent(() => <App />);
