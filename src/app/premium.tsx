export { PremiumScreen as default } from '@/screens/premium/premium-screen';
