import { registerApp } from '@/features/shell/registerApp';
import { createNativeServices } from '@/services/native/createNativeServices';

registerApp(createNativeServices());
