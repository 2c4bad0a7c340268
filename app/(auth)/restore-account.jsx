export { RestoreAccountScreen as default } from "@/components/fallback/RestoreAccountScreen";
