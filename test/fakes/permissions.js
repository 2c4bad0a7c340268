import { Platform } from "react-native";

export const PERMISSIONS = {
  undetermined: { status: "undetermined", granted: false, canAskAgain: true },
  granted: { status: "granted", granted: true, canAskAgain: true },
  /** Android also reports this after an "Only this time" grant has ended. */
  deniedOnce: { status: "denied", granted: false, canAskAgain: Platform.OS === "android" },
  blocked: { status: "denied", granted: false, canAskAgain: false },
};

/** `userAnswer` is the permission that results from the system's prompt. */
export function createPermissionState(permission = PERMISSIONS.undetermined) {
  return { permission, userAnswer: PERMISSIONS.granted, promptCount: 0 };
}

export async function requestPermission(state) {
  if (!state.permission.granted && state.permission.canAskAgain) {
    state.promptCount += 1;
    state.permission = state.userAnswer;
  }
  return state.permission;
}
