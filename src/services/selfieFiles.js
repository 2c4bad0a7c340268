import { Directory, File, Paths } from "expo-file-system";

// Paths are derived on each use, because iOS moves the app's container in an update.
function getSelfieDirectory() {
  return new Directory(Paths.document, "selfie");
}

function getSelfieFile(selfieUrl) {
  return new File(getSelfieDirectory(), `${selfieUrl.replace(/\W/g, "_")}.jpg`);
}

function deleteSelfie() {
  const directory = getSelfieDirectory();
  if (directory.exists) directory.delete();
}

export function createSelfieFiles() {
  return {
    /** Returns the local URI of the copy of `selfieUrl`, or null. */
    findSelfie(selfieUrl) {
      const file = getSelfieFile(selfieUrl);
      return file.exists ? file.uri : null;
    },

    /** Replaces the stored selfie and returns its local URI. */
    saveSelfie(selfieUrl, bytes) {
      deleteSelfie();
      getSelfieDirectory().create();
      const file = getSelfieFile(selfieUrl);
      file.write(bytes);
      return file.uri;
    },

    deleteSelfie,

    /** Deletes a temporary file written by the camera or the image manipulator. */
    async deleteCapture(uri) {
      new File(uri).delete();
    },

    /** Returns the value to append to a FormData. */
    async createUploadPart(uri) {
      return { uri, name: "selfie.jpg", type: "image/jpeg" };
    },
  };
}
