// Metro serves a dynamic import by URL, which cannot name a file outside this project's root.
export { createDeviceServices } from '@/shared/services/device/deviceServices';
