import type { PhotoCutter } from '@/services/photos/photo-cutter';

type DeviceModule = typeof import('@/services/photos/device-cutter');

/** The device's own cutter. It is loaded on first use, since tests in plain Node cannot load it. */
export const testCutter: PhotoCutter = {
  cut: (...job) =>
    jest.requireActual<DeviceModule>('@/services/photos/device-cutter').deviceCutter.cut(...job),
};
