// Native modules. A method that is not listed resolves to null.

const { storedSession, responseByUrl } = globalThis.runInput;
// Libraries look for these, and a release build has none.
const ABSENT_MODULES = [
  'EXDevLauncher',
  'ExpoGo',
  'ExpoUpdates',
  'PlatformLocalStorage',
  'RNC_AsyncSQLiteDBStorage',
];
const screenSize = { width: 390, height: 844, scale: 3, fontScale: 1 };

const defaultMembers = { getConstants: () => ({}), addListener: () => ({ remove: () => undefined }) };

function stubModule(members = {}) {
  return new Proxy(
    {},
    { get: (_target, name) => members[name] ?? defaultMembers[name] ?? (() => Promise.resolve(null)) },
  );
}

function stubModules(membersByName) {
  return new Proxy(
    {},
    { get: (_target, name) => (ABSENT_MODULES.includes(name) ? null : stubModule(membersByName[name])) },
  );
}

/** Answers from `responseByUrl`. Any other request stays pending, and runBundle.ts fetches it for the next run. */
function sendRequest(_method, url, requestId) {
  const response = responseByUrl[url];
  if (!response) return globalThis.printEvent('request', url);
  const emit = (eventName, ...values) =>
    globalThis.__rctDeviceEventEmitter.emit(eventName, [requestId, ...values]);
  setTimeout(() => {
    emit('didReceiveNetworkResponse', response.status, { 'Content-Type': 'application/json' }, url);
    emit('didReceiveNetworkData', { blobId: url, offset: 0, size: response.text.length });
    emit('didCompleteNetworkResponse', null, false);
  });
}

globalThis.nativeModuleProxy = stubModules({
  Appearance: { getColorScheme: () => 'light' },
  AppState: { getConstants: () => ({ initialAppState: 'active' }) },
  DeviceInfo: { getConstants: () => ({ Dimensions: { window: screenSize, screen: screenSize } }) },
  FileReaderModule: { readAsText: ({ blobId }) => Promise.resolve(responseByUrl[blobId].text) },
  NativeMicrotasksCxx: { queueMicrotask: (callback) => setTimeout(callback) },
  NativePerformanceCxx: { now: globalThis.nativePerformanceNow },
  // An undefined flag takes its default.
  NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
  Networking: { sendRequest },
  PlatformConstants: { getConstants: () => ({ Version: 36, reactNativeVersion: { major: 0, minor: 83 } }) },
  RNCAsyncStorage: {
    multiGet: (keys, callback) =>
      callback(
        null,
        keys.map((key) => [key, null]),
      ),
    multiSet: (_entries, callback) => callback(null),
    multiRemove: (_keys, callback) => callback(null),
  },
  RNCNetInfo: { getCurrentState: () => Promise.resolve({ type: 'wifi', isConnected: true }) },
  SourceCode: { getConstants: () => ({ scriptURL: 'assets://index.android.bundle' }) },
});

globalThis.__workletsModuleProxy = stubModule();
globalThis.__reanimatedModuleProxy = stubModule();

function NativeClass() {}
globalThis.expo = {
  EventEmitter: NativeClass,
  NativeModule: NativeClass,
  SharedObject: NativeClass,
  SharedRef: NativeClass,
  getViewConfig: () => ({ validAttributes: {} }),
  modules: stubModules({
    ExponentConstants: { manifest: { scheme: 'cognate', version: globalThis.runInput.appVersion } },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoLinking: { getLinkingURL: () => null },
    ExpoLocalization: { getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }] },
    ExpoSecureStore: {
      getValueWithKeyAsync: (key) => Promise.resolve(key === 'session' ? storedSession : null),
    },
    FileSystem: { FileSystemFile: NativeClass, FileSystemDirectory: NativeClass },
  }),
};
