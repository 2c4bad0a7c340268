export { RemovePassScreen as default } from "@/components/settings/RemovePassScreen";
