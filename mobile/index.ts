import '@/lib/zodWithoutEval';
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { keepAppFiles } from '@/lib/keepAppFiles';

registerRootComponent(App);
keepAppFiles();
