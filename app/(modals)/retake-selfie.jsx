export { RetakeSelfieScreen as default } from "@/components/selfie/SelfieScreens";
