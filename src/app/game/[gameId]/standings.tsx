export { StandingsScreen as default } from '@/screens/standings/standings-screen';
