jest.mock('expo-image-picker', () => require('./native-pictures').imagePicker);
jest.mock('expo-image-manipulator', () => require('./native-pictures').imageManipulator);
jest.mock('expo-image', () => {
  const actual = jest.requireActual('expo-image');
  actual.Image.loadAsync = (source) => require('./native-pictures').loadImage(source);
  actual.Image.clearDiskCache = async () => true;
  return actual;
});
jest.mock('expo-camera', () => {
  const denied = { status: 'denied', granted: false, canAskAgain: false, expires: 'never' };
  const ask = async () => denied;
  return { CameraView: 'CameraView', useCameraPermissions: () => [denied, ask, ask] };
});
