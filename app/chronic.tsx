export { ChronicScreen as default } from '@/components/report/ChronicScreen';
