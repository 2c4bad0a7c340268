export { PassDetailScreen as default } from "@/components/pass-detail/PassDetailScreen";
