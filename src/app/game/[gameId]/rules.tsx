export { GameRulesScreen as default } from '@/screens/rules/game-rules-screen';
