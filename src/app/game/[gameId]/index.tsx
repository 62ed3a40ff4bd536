export { ScoreboardScreen as default } from '@/screens/scoreboard/scoreboard-screen';
