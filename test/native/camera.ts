export const SHOT = { canceled: false, assets: [{ uri: 'file:///cache/shot.heic', width: 0, height: 0 }] };

/** Stands in for expo-image-picker: a camera that may be used and takes that shot. */
export const imagePicker = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => SHOT),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  getPendingResultAsync: jest.fn(async () => null),
};

/** Stands in for expo-image-manipulator. A saved image's bytes spell its format and size. */
export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      size: { width: 3024, height: 4032 },
      release() {},
      resize(size) {
        return Object.assign(this, { size });
      },
      async renderAsync() {
        const { width, height } = this.size;
        const saveAsync = async ({ format }) => ({
          uri: `data:;base64,${btoa(`${format} ${width}x${height}`)}`,
        });
        return { width, height, saveAsync, release() {} };
      },
    }),
  },
};
