import fs from "node:fs";
import { Component } from "react";

import { SELFIE_PATH } from "../../dev/backend/roles";
import { createFakeState } from "./fakeState";
import { fileSystem } from "./fileSystem";
import { createPermissionState, requestPermission } from "./permissions";

export const camera = createFakeState(() => ({
  ...createPermissionState(),
  canStart: true,
  /** The `facing` of each photo. */
  photos: [],
  resizes: [],
}));

class CameraView extends Component {
  componentDidMount() {
    if (camera.canStart) this.props.onCameraReady();
    else this.props.onMountError({ message: "Camera is in use" });
  }

  async takePictureAsync() {
    const uri = `file:///cache/photo-${camera.photos.push(this.props.facing)}.jpg`;
    fileSystem.files.set(uri, fs.readFileSync(SELFIE_PATH));
    return { uri, width: 3024, height: 4032 };
  }

  render() {
    return null;
  }
}

function createImageContext(sourceUri) {
  const image = {
    async saveAsync() {
      const uri = `${sourceUri}.resized.jpg`;
      fileSystem.files.set(uri, fileSystem.files.get(sourceUri));
      return { uri };
    },
  };
  return {
    resize(size) {
      camera.resizes.push(size);
      return this;
    },
    renderAsync: async () => image,
  };
}

jest.doMock("expo-camera", () => ({
  CameraView,
  useCameraPermissions: require("expo").createPermissionHook({
    getMethod: async () => camera.permission,
    requestMethod: () => requestPermission(camera),
  }),
}));

jest.doMock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: createImageContext },
  SaveFormat: { JPEG: "jpeg" },
}));
