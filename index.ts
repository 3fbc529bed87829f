import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/services/device/create-device-services';

registerApp(createDeviceServices());
