export { TagsScreen as default } from '@/components/settings/TagsScreen';
