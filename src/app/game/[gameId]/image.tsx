export { ImageScreen as default } from '@/screens/summary/image-screen';
