export { RoundEntryScreen as default } from '@/screens/round-entry/round-entry-screen';
