// The native module behind react-native-nfc-manager. Each method's last argument is a callback.
function createCallbackMethod(result) {
  return jest.fn((...args) => args.at(-1)(null, result));
}

export const nfcManagerMock = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  start: createCallbackMethod(),
  isSupported: createCallbackMethod(true),
  isEnabled: createCallbackMethod(true),
  hasTagEventRegistration: createCallbackMethod(true),
  requestTechnology: createCallbackMethod(),
  cancelTechnologyRequest: createCallbackMethod(),
  getTag: createCallbackMethod(),
};
