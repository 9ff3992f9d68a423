import { NotFound } from '@/components/app/NotFound';

export default function NotFoundRoute() {
  return <NotFound what="page" />;
}
