export { GameCodeScreen as default } from '@/screens/game-code/game-code-screen';
