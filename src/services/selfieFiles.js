import { Directory, File, Paths } from "expo-file-system";

// Paths are derived on each use, because iOS moves the app's container in an update.
function getSelfieDirectory() {
  return new Directory(Paths.document, "selfie");
}

function getFileName(selfieUrl) {
  return `${selfieUrl.replace(/\W/g, "_")}.jpg`;
}

function deleteSelfie() {
  const directory = getSelfieDirectory();
  if (directory.exists) directory.delete();
}

export function createSelfieFiles() {
  return {
    /** Returns the local URI of the copy of `selfieUrl`, or null. */
    findSelfie(selfieUrl) {
      const file = new File(getSelfieDirectory(), getFileName(selfieUrl));
      return file.exists ? file.uri : null;
    },

    /** Replaces the stored selfie and returns its local URI. */
    saveSelfie(selfieUrl, bytes) {
      deleteSelfie();
      getSelfieDirectory().create();
      // A failed write leaves a truncated file, which must not have the final name.
      const file = new File(getSelfieDirectory(), "download.tmp");
      file.write(bytes);
      file.rename(getFileName(selfieUrl));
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
