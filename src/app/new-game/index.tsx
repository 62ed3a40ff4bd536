export { NewGameScreen as default } from '@/screens/new-game/new-game-screen';
