export { FirstSelfieScreen as default } from "@/components/selfie/SelfieScreens";
