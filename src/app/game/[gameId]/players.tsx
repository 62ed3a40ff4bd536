export { ManagePlayersScreen as default } from '@/screens/manage-players/manage-players-screen';
