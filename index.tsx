import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '@/app/App';
import { createDeviceServices } from '@/services/device/device-services';

void preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
