export { NewGameRulesScreen as default } from '@/screens/rules/new-game-rules-screen';
