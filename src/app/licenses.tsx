export { LicensesScreen as default } from '@/screens/about/licenses-screen';
