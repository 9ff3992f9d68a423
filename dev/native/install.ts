/**
 * Puts a stand-in where a device puts a native module, so that the library's own JavaScript runs
 * on top of it. Import the stand-in before anything that imports the library.
 */
export function installNativeModule(name: string, module: object): void {
  Object.assign(globalThis.expo.modules, { [name]: module });
}
