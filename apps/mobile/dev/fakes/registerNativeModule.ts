/** Makes Expo resolve the native module moduleName to mock. Call it before loading the library. */
export function registerNativeModule<Mock extends object>(moduleName: string, mock: Mock): Mock {
  Object.assign(globalThis.expo.modules, { [moduleName]: mock });
  return mock;
}
