export { DefaultReferenceScreen as default } from '@/screens/reference/reference-screen';
