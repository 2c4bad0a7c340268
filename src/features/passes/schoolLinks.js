import { Platform } from "react-native";

export function getCallUrl(school) {
  return `tel:${school.phone}`;
}

export function getDirectionsUrl(school) {
  const address = encodeURIComponent(school.address);
  return Platform.OS === "ios" ? `maps://?daddr=${address}` : `geo:0,0?q=${address}`;
}
