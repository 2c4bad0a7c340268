export { InvitationScreen as default } from "@/components/accept/InvitationScreen";
