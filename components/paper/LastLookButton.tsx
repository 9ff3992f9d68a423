import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';

import { LastLookDialog } from './LastLookDialog';

export function LastLookButton(look: Pick<ButtonProps, 'style' | 'variant' | 'pill'>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        pill
        icon="print"
        label={t('paper.lastLook.title')}
        onPress={() => setIsOpen(true)}
        {...look}
      />
      {isOpen && <LastLookDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
