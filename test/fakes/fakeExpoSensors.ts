// Replaces the expo-sensors module in tests of the real sensor adapter.

function createFakeSensor() {
  const listeners = new Set<(payload: object) => void>();

  return {
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    getListenerCount: () => listeners.size,
    emitPayload: (payload: object) => listeners.forEach((listener) => listener(payload)),
    addListener(listener: (payload: object) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

export const Accelerometer = createFakeSensor();
export const DeviceMotion = createFakeSensor();
export const Magnetometer = createFakeSensor();
