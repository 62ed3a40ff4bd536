export { GameReferenceScreen as default } from '@/screens/reference/reference-screen';
