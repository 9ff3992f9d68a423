import { PaperList } from '@/components/paper/PaperList';

export default function PapersRoute() {
  return <PaperList />;
}
