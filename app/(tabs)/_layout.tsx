export { TabsFrame as default } from '@/components/app/TabsFrame';
