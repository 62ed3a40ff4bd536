export { DefaultRulesScreen as default } from '@/screens/rules/default-rules-screen';
