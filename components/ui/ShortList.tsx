import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

const MORE_EACH_TIME = 50;

interface Props<Item> {
  items: readonly Item[];
  atFirst: number;
  children(item: Item): ReactNode;
}

/** The start of a list inside a page that scrolls, with a button for more. */
export function ShortList<Item>({ items, atFirst, children }: Props<Item>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(atFirst);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          variant="plain"
          pill
          icon="chevronDown"
          label={t('common.showMore', { hidden: items.length - shown })}
          onPress={() => setShown(shown + MORE_EACH_TIME)}
        />
      )}
    </>
  );
}
