export { BackupScreen as default } from '@/screens/transfer/backup-screen';
